import { APP_RETURN_URL } from '@pickleball/core/account/browserFlow';

/** A provider's answer is for the sign-in that waits for it, and names no screen. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!path.startsWith(APP_RETURN_URL)) return path;
  return initial ? '/sign-in' : null;
}
