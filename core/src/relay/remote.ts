import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/schema';
import { isLongOver, lastDecisionIndex, undo, withEvent } from '../scoring/log';
import { stateOf, type Match } from '../scoring/match';
import type { MatchEvent, RallyEvent, Team } from '../scoring/types';
import type { EventOf, ViewOf } from './roles';
import type { Sent } from './schema';

/** No rally is served, played and tapped this soon after the last, so taps on two phones this close are for one. */
export const SAME_RALLY_MS = 4500;
/** Whoever reaches for the board because a tap is late needs this long to see that it has come. */
const NOTICING_MS = 2000;
/** More than can be on their way at once. */
const TAPS_REMEMBERED = 60;

export type RemoteTap = EventOf<'remote'>;

/**
 * What the recorder made of the remote's latest taps. `rallyAt` is the time of the rally that a tap was for. One that
 * scored it has `tappedAt` too, which after a cut is much earlier.
 */
export const heardTapsSchema = z.array(
  z.object({
    id: idSchema,
    counted: z.boolean(),
    rallyAt: timestampSchema.optional(),
    tappedAt: timestampSchema.optional(),
    isDuplicate: z.boolean().optional(),
  }),
);
export type HeardTaps = z.infer<typeof heardTapsSchema>;

/** Changes with every rally, undo and correction, and not with a time-out or a rename, which must lose no tap. */
export function nameOfScore(match: Match): string {
  const { call, serverPlayer, games } = stateOf(match);
  const rallyCount = match.log.filter(({ kind }) => kind === 'rally').length;
  return [match.id, rallyCount, games.length, call, serverPlayer].join(' ');
}

/** A session picks its own next match. */
export function canRematch(match: Match): boolean {
  return stateOf(match).ending !== null && match.mode === 'score' && !match.sessionId;
}

function startsRematch(match: Match, { answers, button }: RemoteTap): boolean {
  return button === 'rematch' && canRematch(match) && answers === nameOfScore(match);
}

function withTap(match: Match, { answers, button }: RemoteTap, at: number): Match {
  // On the Analysis Court a tap from afar would throw away the shots of the rally in play.
  if (match.mode !== 'score' || button === 'rematch' || answers !== nameOfScore(match)) return match;
  if (button === 'undo') return stateOf(match).ending && isLongOver(match, at) ? match : undo(match);
  return withEvent(
    match,
    button === 'nextGame' ? { kind: button, at } : { kind: 'rally', winnerTeam: button, at },
  );
}

/** Nothing for a press that would change nothing, so that a refusal always means that the board was first. */
export function tapOn(match: Match, button: RemoteTap['button'], now: number): RemoteTap | undefined {
  const tap = { answers: nameOfScore(match), button };
  return startsRematch(match, tap) || withTap(match, tap, now) !== match ? tap : undefined;
}

/** What the remote shows, and so what its next tap answers: the recorder's match with the taps still on their way. */
export function withWaitingTaps(match: Match, outbox: Sent<RemoteTap>[]): Match {
  return outbox.reduce((shown, { event, at }) => withTap(shown, event, at), match);
}

const asRally = (event: MatchEvent | undefined): RallyEvent | undefined =>
  event?.kind === 'rally' ? event : undefined;
const lastDecision = ({ log }: Match): MatchEvent | undefined => log[lastDecisionIndex(log)];
const lastRallyAt = (match: Match): number | undefined => asRally(lastDecision(match))?.at;
const isByRemote = (heard: HeardTaps, at: number): boolean =>
  heard.some(({ counted, rallyAt }) => counted && rallyAt === at);

/** The recorder's side of a remote. */
export interface RemoteScoring {
  match: Match;
  heard: HeardTaps;
  /** Offered while the recorder has the match in front, and so can turn to the next. */
  rematch?: 'offered' | 'accepted';
}

/** Applies each tap at most once, and only to the score that it answers. */
export function hearTaps(before: RemoteScoring, taps: Sent<RemoteTap>[], now: number): RemoteScoring {
  return taps.reduce((scoring, tap) => hearTap(scoring, tap, now), before);
}

function hearTap(scoring: RemoteScoring, tap: Sent<RemoteTap>, now: number): RemoteScoring {
  const { match, heard, rematch } = scoring;
  const { id, at, event } = tap;
  if (heard.some((each) => each.id === id)) return scoring;
  const note = (outcome: Omit<HeardTaps[number], 'id'>, changes: Partial<RemoteScoring>): RemoteScoring => ({
    ...scoring,
    ...changes,
    heard: [...heard, { id, ...outcome }].slice(-TAPS_REMEMBERED),
  });

  if (event.button === 'rematch') {
    const counted = rematch === 'offered' && startsRematch(match, event);
    return note({ counted }, { rematch: counted ? 'accepted' : rematch });
  }
  if (typeof event.button !== 'number') {
    const next = hasBoardDecidedSince(scoring, at) ? match : withTap(match, event, now);
    return note({ counted: next !== match }, { match: next });
  }
  const onBoard = rallyOnBoard(scoring, tap);
  const next = onBoard ? match : withTap(match, event, now);
  if (next !== match)
    return note({ counted: true, rallyAt: lastRallyAt(next), tappedAt: at }, { match: next });
  return note({ counted: false, rallyAt: onBoard?.at, isDuplicate: hasRally(match, event.button, at) }, {});
}

/** A score can come round again, so its name alone does not show that a late tap still means it. */
function hasBoardDecidedSince({ match, heard }: RemoteScoring, tappedAt: number): boolean {
  const decidedAt = lastDecision(match)?.at ?? 0;
  return decidedAt > tappedAt && !isByRemote(heard, decidedAt);
}

/** A rally tapped on the board along with this tap or after it, which no earlier tap was for. */
function rallyOnBoard(
  { match, heard }: RemoteScoring,
  { at, event }: Sent<RemoteTap>,
): RallyEvent | undefined {
  // A point that the board took back is not given again by the same tap from the remote.
  const undone = asRally(match.undone?.at(-1)?.events[0]);
  return [asRally(lastDecision(match)), undone?.winnerTeam === event.button ? undone : undefined].find(
    (rally) =>
      rally?.at !== undefined &&
      at - rally.at < SAME_RALLY_MS &&
      !heard.some((tap) => tap.rallyAt === rally.at),
  );
}

/** Whether the score already holds what a tap for `team` at that time says. */
export function hasRally({ log }: Match, team: Team, tappedAt: number): boolean {
  const sameRally = log.findLast(
    ({ kind, at = 0 }) => kind === 'rally' && Math.abs(at - tappedAt) < SAME_RALLY_MS,
  );
  return asRally(sameRally)?.winnerTeam === team;
}

/** Whether a tap on the board now would be for the rally that the remote has just scored. */
export function isJustScoredByRemote(match: Match, heard: HeardTaps, now: number): boolean {
  const { rallyAt, tappedAt } = heard.at(-1) ?? {};
  if (tappedAt === undefined || rallyAt === undefined || rallyAt !== lastRallyAt(match)) return false;
  return Math.abs(now - tappedAt) < SAME_RALLY_MS || Math.abs(now - rallyAt) < NOTICING_MS;
}

/** The latest of the remote's taps that the board had scored already, and the latest that was lost. */
export function refusedTaps(heard: HeardTaps): Pick<ViewOf<'remote'>, 'duplicateId' | 'lostId'> {
  return {
    duplicateId: heard.findLast(({ isDuplicate }) => isDuplicate)?.id,
    lostId: heard.findLast(({ counted, isDuplicate }) => !counted && !isDuplicate)?.id,
  };
}
