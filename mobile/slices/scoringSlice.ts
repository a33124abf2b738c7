import { recordOf } from '@pickleball/core/replica/formats';
import { matchKind } from '@pickleball/core/replica/matchKind';
import { LIMITS } from '@pickleball/core/common/limits';
import { hasRally, isJustScoredByRemote } from '@pickleball/core/relay/remote';
import { isScoredElsewhere } from '@pickleball/core/relay/sharedMatch';
import { redo, refusalOf, undidTimeout, undo, withEvent } from '@pickleball/core/scoring/log';
import type { Match, NewMatch } from '@pickleball/core/scoring/match';
import { isFalseStart, nextMatch, type Rotation } from '@pickleball/core/scoring/nextMatch';
import type { MatchEvent, PlayerIndex, RallyEvent } from '@pickleball/core/scoring/types';
import { t } from 'i18next';
import { showError, showSuccess } from '@/lib/toast';
import { HEARD_TAPS, ownId, RECORDER_ID } from '@/services/relay/relayStorage';
import type { AppThunk } from '@/store';
import { createRecords } from './replicaSlice';

export const matches = createRecords(matchKind);

/** Returns the new match's id. */
export function startMatch({ log = [], ...fields }: NewMatch): AppThunk<string> {
  return (dispatch, _getState, { values }) =>
    dispatch(
      matches.create({
        ...fields,
        log: log.map((event) => ({ ...event, at: Date.now() })),
        recorderId: ownId(values, RECORDER_ID),
      }),
    );
}

/** Returns the new match's id. */
export function startNextMatch(
  match: Match,
  rotation: Rotation = 'rematch',
  firstServer?: PlayerIndex,
): AppThunk<string> {
  return startMatch(nextMatch(match, rotation, firstServer));
}

export function dropFalseStart(id: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { values }) => {
    const match = dispatch(matches.held(id));
    if (match && isFalseStart(match) && !isScoredElsewhere(match, values.peek(RECORDER_ID)?.value))
      await dispatch(matches.remove(id));
  };
}

/** Returns whether the event was recorded. */
export function appendEvent(id: string, event: MatchEvent): AppThunk<boolean> {
  return (_dispatch, _getState, { records }) => {
    const match = recordOf(records.peek(matchKind, id));
    const refusal = match ? refusalOf(match, event) : 'notInPlay';
    if (refusal === 'eventLimit') showError(t('scoring.eventLimit', { limit: LIMITS.eventsPerMatch }));
    records.update(matchKind, id, (current) => withEvent(current, { ...event, at: Date.now() }));
    return refusal === null;
  };
}

export function scoreRally(id: string, rally: Omit<RallyEvent, 'kind'>): AppThunk<boolean> {
  return (dispatch, _getState, { records, values }) => {
    const match = recordOf(records.peek(matchKind, id));
    if (!match || !isJustScoredByRemote(match, values.peek(HEARD_TAPS)?.value ?? [], Date.now()))
      return dispatch(appendEvent(id, { kind: 'rally', ...rally }));
    if (hasRally(match, rally.winnerTeam, Date.now())) showSuccess(t('relay.tapRefused'));
    else showError(t('relay.tapLost'));
    return false;
  };
}

export function undoLast(id: string): AppThunk {
  return matches.update(id, (match) => {
    const undone = undo(match);
    if (undone !== match && undidTimeout(undone)) showSuccess(t('scoring.timeoutUndone'));
    return undone;
  });
}

export function redoLast(id: string): AppThunk {
  return matches.update(id, redo);
}

export function switchToAnalysis(id: string): AppThunk {
  return matches.update(id, (match) => ({ ...match, mode: 'analysis' }));
}
