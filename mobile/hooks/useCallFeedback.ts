import type { Match } from '@pickleball/core/scoring/match';
import type { MatchState, Outcome } from '@pickleball/core/scoring/types';
import { useEffect, useRef } from 'react';
import { afterPaint } from '@/lib/afterPaint';
import { playHaptic, type Haptic } from '@/lib/haptics';
import { currentLanguage } from '@/lib/i18n';
import { serveText, spokenCall } from '@/lib/matchText';
import { announce } from '@/lib/screenReader';
import { speak } from '@/lib/speech';
import { useAppSelector } from './useStore';

const HAPTICS: Record<Outcome, Haptic> = {
  point: 'point',
  secondServer: 'serveChange',
  sideOut: 'serveChange',
  pointAndServe: 'serveChange',
  game: 'game',
  match: 'game',
  correction: 'selection',
};

/** Lets a player feel and hear what a tap did without looking. */
export function useCallFeedback(match: Match, state: MatchState): void {
  const speakCall = useAppSelector(({ preferences }) => preferences.speakCall);
  const previous = useRef({ match, state });
  useEffect(() => {
    const before = previous.current;
    previous.current = { match, state };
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
  }, [match, state, speakCall]);
}
