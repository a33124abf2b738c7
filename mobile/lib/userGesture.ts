/** For browsers alone: calls `act` inside each tap or key press, where they allow sound and wake locks. */
export function onUserGesture(act: () => void): () => void {
  const listening = new AbortController();
  for (const name of ['touchend', 'click', 'keydown', 'keyup'])
    window.addEventListener(name, act, { capture: true, passive: true, signal: listening.signal });
  return () => listening.abort();
}
