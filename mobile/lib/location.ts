import type { Spot } from '@pickleball/core/venues/geo';

/** Null when access is denied or the device has no fix. Without `mayAsk` it never prompts. */
export async function findUser(mayAsk: boolean): Promise<Spot | null> {
  try {
    const location = await import('expo-location');
    const { granted } = await (mayAsk
      ? location.requestForegroundPermissionsAsync()
      : location.getForegroundPermissionsAsync());
    if (!granted) return null;
    const { coords } = await location.getCurrentPositionAsync({
      accuracy: location.Accuracy.Balanced,
      mayShowUserSettingsDialog: mayAsk,
    });
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return null;
  }
}
