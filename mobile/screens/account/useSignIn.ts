import type { Provider } from '@pickleball/core/account/schema';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useFailure } from '@/hooks/useFailure';
import { localFailure } from '@/lib/apiErrors';
import type { IdentityFlow } from '@/lib/identity/types';
import { newId } from '@/lib/ids';
import { signIn } from '@/slices/accountActions';
import { useAppDispatch } from '@/hooks/useStore';

interface SignInAttempts {
  /** Replaces any attempt that still waits for its provider. */
  start(provider: Provider, flow: IdentityFlow): Promise<void>;
  /** The provider whose answer our server is checking. */
  checking: Provider | null;
  failure: unknown;
}

export function useSignIn(): SignInAttempts {
  const dispatch = useAppDispatch();
  const latest = useRef<AbortController>(null);
  const [checking, setChecking] = useState<Provider | null>(null);
  const [failure, setFailure] = useFailure();
  useEffect(() => () => latest.current?.abort(), []);

  async function start(provider: Provider, flow: IdentityFlow): Promise<void> {
    latest.current?.abort();
    latest.current = new AbortController();
    setFailure(undefined);
    const nonce = newId();
    try {
      const hashedNonce = digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
      const credential = await flow({ hashedNonce, signal: latest.current.signal });
      if (!credential) return;
      setChecking(provider);
      await dispatch(signIn(provider, credential, nonce));
    } catch (error) {
      setFailure(error instanceof Error ? localFailure('provider_unavailable') : error);
      setChecking(null);
    }
  }

  return { start, checking, failure };
}
