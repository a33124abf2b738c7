import { onStorageChange } from '@/lib/storageChanges';
import { selectUser, signedIn, signedOut, tokenExpired, userUpdated } from '@/slices/accountSlice';
import { listen } from '@/slices/listeners';
import type { AppStore } from '@/store';
import { ACCOUNT_KEYS, eraseToken, readAccount } from './accountStorage';

// If this fails, the next launch meets the same refusal.
listen({ actionCreator: tokenExpired, effect: () => eraseToken().catch(() => {}) });

async function adoptStoredAccount({ dispatch, getState }: AppStore): Promise<void> {
  const stored = await readAccount();
  if (!stored) {
    if (selectUser(getState())) dispatch(signedOut());
    return;
  }
  const current = getState().account;
  const isSameSignIn = current?.user.id === stored.user.id && current.token === stored.token;
  dispatch(isSameSignIn ? userUpdated(stored.user) : signedIn(stored));
}

/** Needs no connection. From then on, this tab follows whoever signs in or out in another. */
export function restoreAccount(store: AppStore): Promise<void> {
  onStorageChange((key) => {
    if (key === null || ACCOUNT_KEYS.includes(key)) void adoptStoredAccount(store);
  });
  return adoptStoredAccount(store);
}
