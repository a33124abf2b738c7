import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { newId } from './ids';

/** Returns the function that lets the screen sleep again, once no other caller keeps it awake. */
export function keepScreenAwake(): () => void {
  const tag = newId();
  void activateKeepAwakeAsync(tag);
  return () => void deactivateKeepAwake(tag);
}
