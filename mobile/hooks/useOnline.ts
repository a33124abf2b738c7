import { selectIsOnline } from '@/slices/onlineSlice';
import { useAppSelector } from './useStore';

export function useOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
