import { useState } from 'react';
import { errorCode, isUnanswered } from '@/lib/apiErrors';
import { useAccount } from './useAccount';
import { useOnline } from './useOnline';

/** A form's failed request. It is dropped when the connection or the sign-in that it blames comes back. */
export function useFailure(): [failure: unknown, setFailure: (failure: unknown) => void] {
  const [failure, setFailure] = useState<unknown>();
  const isOnline = useOnline();
  const { isExpired } = useAccount();
  const [last, setLast] = useState({ isOnline, isExpired });
  if (last.isOnline !== isOnline || last.isExpired !== isExpired) {
    setLast({ isOnline, isExpired });
    if (errorCode(failure) === 'unauthorized' ? !isExpired : isOnline && isUnanswered(failure))
      setFailure(undefined);
  }
  return [failure, setFailure];
}
