import { router, type Href } from 'expo-router';

/** A page opened from a link or reloaded has nothing behind it. `replace` would slip past a DiscardGuard. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.dismissTo(fallback);
}
