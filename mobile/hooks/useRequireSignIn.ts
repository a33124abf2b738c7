import { useCallback } from 'react';
import { selectToken } from '@/slices/accountSlice';
import { useAppStore, useServices } from './useStore';

/** Runs an action that needs an account: at once for a member, and for anyone else after they sign in. */
export function useRequireSignIn(): (action: () => unknown) => void {
  const store = useAppStore();
  const { signInPrompt } = useServices();
  return useCallback(
    (action) => {
      const hasToken = (): boolean => selectToken(store.getState()) !== null;
      if (hasToken()) action();
      else void signInPrompt.open().then(() => hasToken() && action());
    },
    [store, signInPrompt],
  );
}
