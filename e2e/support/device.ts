/** Records in `window.device` what the page speaks, how it vibrates and how many wake locks it holds. */
export function watchDevice(page) {
  return page.addInitScript(() => {
    window.device = { spoken: [], vibrations: [], locks: 0 };
    // As in Safari, the lock and the first speech need a tap or a key press.
    const isInGesture = () => /^(pointerup|touchend|click|keydown|keyup)$/.test(window.event?.type);
    let maySpeak = false;
    speechSynthesis.speak = ({ text, lang }) => {
      maySpeak ||= isInGesture();
      if (maySpeak && text) window.device.spoken.push(`${lang} ${text}`);
    };
    navigator.vibrate = (pattern) => window.device.vibrations.push(pattern.length);
    navigator.wakeLock.request = async () => {
      if (!isInGesture()) throw new DOMException('Permission was denied', 'NotAllowedError');
      window.device.locks++;
      return Object.assign(new EventTarget(), { release: () => window.device.locks-- });
    };
  });
}

export function lastSpoken(page) {
  return page.evaluate(() => window.device.spoken.at(-1)?.replace('en-US ', ''));
}
