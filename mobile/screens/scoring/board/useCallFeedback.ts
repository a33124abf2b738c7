import { WARNING_SECONDS } from '@pickleball/core/scoring/boardView';
import { stateOf, type Match } from '@pickleball/core/scoring/match';
import type { Outcome } from '@pickleball/core/scoring/types';
import { t } from 'i18next';
import { useEffect } from 'react';
import { useMatchState } from '@/hooks/useMatchState';
import { useAppSelector, useAppStore, useServices } from '@/hooks/useStore';
import { playHaptic, type Haptic } from '@/lib/haptics';
import { currentLanguage } from '@/lib/i18n';
import { announce } from '@/lib/screenReader';
import { speak, unlockSpeech } from '@/lib/speech';
import type { Preferences } from '@/services/preferenceStorage';
import { matches } from '@/slices/scoringSlice';
import { sentences, spokenCall } from './callText';

const HAPTICS: Record<Outcome, Haptic> = {
  point: 'point',
  secondServer: 'serveChange',
  sideOut: 'serveChange',
  pointAndServe: 'serveChange',
  game: 'game',
  match: 'game',
  correction: 'selection',
};
/** A timer that slept with the phone wakes too late for its words to be true. */
const LATE_MS = 3000;

/** Lets a player feel and hear what a tap did without looking. It follows the record, since redraws can merge. */
export function useCallFeedback(matchId: string): void {
  const store = useAppStore();
  const { records } = useServices();
  const speaksCall = useAppSelector(({ preferences }) => preferences.speakCall);
  useEffect(() => (speaksCall ? unlockSpeech() : undefined), [speaksCall]);
  useEffect(() => {
    let shown = store.dispatch(matches.held(matchId));
    return records.subscribe(() => {
      const before = shown;
      shown = store.dispatch(matches.held(matchId));
      if (before && shown && shown !== before) giveFeedback(before, shown, store.getState().preferences);
    });
  }, [store, records, matchId]);
}

function giveFeedback(before: Match, match: Match, { speakCall, speakServer }: Preferences): void {
  const state = stateOf(match);
  const isSameCall = (['call', 'serverPlayer', 'betweenGames', 'ending'] as const).every(
    (field) => stateOf(before)[field] === state[field],
  );
  if (isSameCall) return;

  const wasRally = match.log.length > before.log.length && match.log.at(-1)?.kind === 'rally';
  playHaptic(wasRally && state.lastOutcome ? HAPTICS[state.lastOutcome] : 'selection');
  const undone = match.log.length < before.log.length && t('scoring.undo');
  const { call, serve } = spokenCall(match, state);
  announce(sentences(undone, call, serve));
  if (speakCall) speak(sentences(undone, call, speakServer && serve), currentLanguage());
}

/** Warns before a running clock ends, and again when it does. */
export function useClockFeedback(matchId: string): void {
  const store = useAppStore();
  const endsAt = useMatchState(matchId, ({ clock }) => clock?.endsAt);
  useEffect(() => {
    if (endsAt === undefined) return;
    const alerts = [
      {
        at: endsAt - WARNING_SECONDS * 1000,
        text: t('scoring.secondsWarning', { seconds: WARNING_SECONDS }),
      },
      { at: endsAt, text: t('scoring.timeUp') },
    ];
    const timers = alerts
      .filter(({ at }) => at > Date.now())
      .map(({ at, text }) =>
        setTimeout(() => {
          if (Date.now() - at > LATE_MS) return;
          playHaptic('game');
          announce(text);
          if (store.getState().preferences.speakCall) speak(text, currentLanguage());
        }, at - Date.now()),
      );
    return () => timers.forEach(clearTimeout);
  }, [store, endsAt]);
}
