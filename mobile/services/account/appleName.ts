import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Credential } from '@/lib/identity/types';

function keyFor({ idToken }: Credential): string {
  const claims = atob(idToken.split('.')[1]!.replace(/-/g, '+').replace(/_/g, '/'));
  return `account.appleName.${(JSON.parse(claims) as { sub: string }).sub}`;
}

/** Apple gives the name only once, so it waits on the device in case that sign-in never reaches our server. */
export async function recallAppleName(credential: Credential): Promise<string | undefined> {
  try {
    if (!credential.name) return (await AsyncStorage.getItem(keyFor(credential))) ?? undefined;
    await AsyncStorage.setItem(keyFor(credential), credential.name);
  } catch {
    // Storage that is full or blocked must not stop the sign-in.
  }
  return credential.name;
}

export async function forgetAppleName(credential: Credential): Promise<void> {
  await AsyncStorage.removeItem(keyFor(credential));
}
