import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { openSignIn } from '@/services/account/signInPrompt';
import { selectToken } from '@/slices/accountSlice';
import type { RootState } from '@/store';

/** Runs an action that needs an account: at once for a member, and for anyone else after they sign in. */
export function useRequireSignIn(): (action: () => unknown) => void {
  const store = useStore<RootState>();
  return useCallback(
    (action) => {
      const hasToken = (): boolean => selectToken(store.getState()) !== null;
      if (hasToken()) action();
      else void openSignIn().then(() => hasToken() && action());
    },
    [store],
  );
}
