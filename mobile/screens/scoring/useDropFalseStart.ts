import { useEffect } from 'react';
import { useAppDispatch } from '@/hooks/useStore';
import { dropFalseStart } from '@/slices/scoringSlice';

/** Leaving a rematch or a quick start before any play takes it back. */
export function useDropFalseStart(id: string): void {
  const dispatch = useAppDispatch();
  useEffect(() => () => void dispatch(dropFalseStart(id)), [dispatch, id]);
}
