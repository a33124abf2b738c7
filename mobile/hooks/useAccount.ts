import type { User } from '@pickleball/core/account/schema';
import { selectIsExpired, selectUser } from '@/slices/accountSlice';
import { useAppSelector } from './useStore';

export interface AccountStatus {
  user: User | null;
  /** Stays true after expiry, so that screens keep their content and drafts. */
  isSignedIn: boolean;
  isExpired: boolean;
}

export function useAccount(): AccountStatus {
  const user = useAppSelector(selectUser);
  return { user, isSignedIn: user !== null, isExpired: useAppSelector(selectIsExpired) };
}
