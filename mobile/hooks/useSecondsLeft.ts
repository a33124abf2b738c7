import { secondsLeft } from '@pickleball/core/scoring/boardView';
import { useSyncExternalStore } from 'react';

function subscribeToTime(onTick: () => void): () => void {
  const timer = setInterval(onTick, 200);
  return () => clearInterval(timer);
}

/** Whole seconds until a time, down to zero. */
export function useSecondsLeft(endsAt: number): number {
  return useSyncExternalStore(subscribeToTime, () => secondsLeft(endsAt, Date.now()));
}

export function minutesAndSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
