/** Browsers grant the lock only over HTTPS or on localhost, and drop it whenever the tab hides. */
export function keepScreenAwake(): () => void {
  let lock: Promise<WakeLockSentinel | undefined> | undefined;
  function acquire(): void {
    if ('wakeLock' in navigator && document.visibilityState === 'visible')
      lock = navigator.wakeLock.request('screen').catch(() => undefined);
  }
  acquire();
  document.addEventListener('visibilitychange', acquire);
  return () => {
    document.removeEventListener('visibilitychange', acquire);
    void lock?.then((sentinel) => sentinel?.release());
  };
}
