import type { Outcome } from '@pickleball/core/scoring/types';
import { useEffect } from 'react';
import type { LiveMatch } from './Live';
import { afterPaint } from '@/lib/afterPaint';
import { playHaptic, type Haptic } from '@/lib/haptics';
import { currentLanguage } from '@/lib/i18n';
import { stateOf } from '@pickleball/core/scoring/match';
import { serveText, spokenCall } from '../matchText';
import { announce } from '@/lib/screenReader';
import { speak } from '@/lib/speech';
import { matches } from '@/slices/scoringSlice';
import { useAppStore } from '@/hooks/useStore';

const HAPTICS: Record<Outcome, Haptic> = {
  point: 'point',
  secondServer: 'serveChange',
  sideOut: 'serveChange',
  pointAndServe: 'serveChange',
  game: 'game',
  match: 'game',
  correction: 'selection',
};

/** Lets a player feel and hear what a tap did without looking. It follows the store, since redraws can merge. */
export function useCallFeedback(matchId: string): void {
  const store = useAppStore();
  useEffect(() => {
    let previous: LiveMatch | undefined;
    function follow(): void {
      const match = matches.selectRecord(store.getState(), matchId);
      if (!match || match === previous?.match) return;
      const before = previous;
      previous = { match, state: stateOf(match) };
      if (before) giveFeedback(before, previous, store.getState().preferences.speakCall);
    }
    follow();
    return store.subscribe(follow);
  }, [store, matchId]);
}

function giveFeedback(before: LiveMatch, { match, state }: LiveMatch, speakCall: boolean): void {
  const isSameCall = (['call', 'serverPlayer', 'betweenGames', 'ending'] as const).every(
    (field) => before.state[field] === state[field],
  );
  if (isSameCall) return;

  const wasRally = match.log.length > before.match.log.length && match.log.at(-1)?.kind === 'rally';
  playHaptic(wasRally && state.lastOutcome ? HAPTICS[state.lastOutcome] : 'selection');
  afterPaint(() => {
    const call = spokenCall(match, state);
    announce(state.ending || state.betweenGames ? call : `${call}. ${serveText(match, state)}`);
    if (speakCall) speak(call, currentLanguage());
  });
}
