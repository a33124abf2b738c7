/**
 * Follows the first pointer on a web button, since browsers send no click for a long press or for two fingers.
 * Returns a function that stops listening.
 */
export function listenForTaps(button: HTMLElement, onTap: () => void): () => void {
  const listening = new AbortController();
  let press: { pointerId: number; box: DOMRect } | undefined;

  /** Takes the event before React does, whose search for handlers would hold up the next frame. */
  function take<Name extends keyof WindowEventMap>(
    name: Name,
    handle?: (event: WindowEventMap[Name]) => void,
  ): void {
    function listener(event: WindowEventMap[Name]): void {
      if (!button.contains(event.target as Node)) return;
      event.stopPropagation();
      handle?.(event);
    }
    window.addEventListener(name, listener, { capture: true, signal: listening.signal });
  }

  function release(event: PointerEvent): void {
    if (event.pointerId !== press?.pointerId) return;
    const { left, right, top, bottom } = press.box;
    press = undefined;
    button.style.opacity = '';
    const isInside =
      event.clientX >= left && event.clientX <= right && event.clientY >= top && event.clientY <= bottom;
    if (event.type === 'pointerup' && isInside) onTap();
  }

  take('pointerdown', (event) => {
    if (!event.isPrimary || event.button !== 0) return;
    // Measured before the dimming, which would make the browser work out styles first.
    press = { pointerId: event.pointerId, box: button.getBoundingClientRect() };
    button.style.opacity = '0.8';
  });
  take('pointerup', release);
  take('pointercancel', release);
  button.addEventListener('pointerleave', release, { signal: listening.signal });
  // Stops the mouse events that a browser makes up after a touch.
  take('touchend', (event) => event.cancelable && event.preventDefault());
  // A click with no pointer behind it comes from a keyboard or a screen reader.
  take('click', (event) => event.detail === 0 && onTap());
  take('contextmenu', (event) => event.preventDefault());
  for (const name of [
    'pointerover',
    'pointerout',
    'touchstart',
    'gotpointercapture',
    'lostpointercapture',
  ] as const)
    take(name);
  return () => listening.abort();
}
