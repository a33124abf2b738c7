import { onUserGesture } from './userGesture';

let noSleep: InstanceType<(typeof import('@zakj/no-sleep'))['default']> | undefined;
let holders = 0;

/** Browsers drop the lock when the tab hides, so it is given up then and asked for anew. */
async function updateLock(): Promise<void> {
  const isWanted = (): boolean => holders > 0 && document.visibilityState === 'visible';
  if (isWanted() && !noSleep?.enabled) await noSleep?.enable();
  if (!isWanted()) noSleep?.disable();
}

/**
 * Plain HTTP has no wake lock, and there the library plays a tiny video. That needs a tap, as Safari's lock does,
 * so every tap tries again until one holds.
 */
export function keepScreenAwake(): () => void {
  const update = (): void => void updateLock();
  holders += 1;
  import('@zakj/no-sleep').then(
    ({ default: NoSleep }) => {
      noSleep ??= new NoSleep();
      update();
    },
    (error) => console.warn('The screen may sleep.', error),
  );
  const stopRetrying = onUserGesture(update);
  document.addEventListener('visibilitychange', update);
  return () => {
    holders -= 1;
    stopRetrying();
    document.removeEventListener('visibilitychange', update);
    update();
  };
}
