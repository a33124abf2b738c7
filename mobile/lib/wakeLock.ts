import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'match';

/** Returns the function that lets the screen sleep again. */
export function keepScreenAwake(): () => void {
  void activateKeepAwakeAsync(TAG);
  return () => void deactivateKeepAwake(TAG);
}
