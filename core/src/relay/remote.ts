import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/schema';
import { isLongOver, lastDecisionIndex, undo, withEvent } from '../scoring/log';
import { stateOf, type Match } from '../scoring/match';
import type { MatchEvent } from '../scoring/types';
import type { EventOf } from './roles';
import type { Sent } from './schema';

/** No rally is served, played and tapped this soon after the last, so taps on two phones this close are for one. */
export const SAME_RALLY_MS = 2000;
/** More than can be on their way at once. */
const TAPS_REMEMBERED = 60;

export type RemoteTap = EventOf<'remote'>;

/** What the recorder made of the remote's latest taps. `rallyAt` is the time of the rally that a tap was for. */
export const heardTapsSchema = z.array(
  z.object({ id: idSchema, counted: z.boolean(), rallyAt: timestampSchema.optional() }),
);
export type HeardTaps = z.infer<typeof heardTapsSchema>;

/** Changes with every rally, undo and correction, and not with a time-out or a rename, which must lose no tap. */
export function nameOfScore(match: Match): string {
  const { call, serverPlayer, games } = stateOf(match);
  const rallyCount = match.log.filter(({ kind }) => kind === 'rally').length;
  return [match.id, rallyCount, games.length, call, serverPlayer].join(' ');
}

function withTap(match: Match, { answers, button }: RemoteTap, at: number): Match {
  // On the Analysis Court a tap from afar would throw away the shots of the rally in play.
  if (match.mode !== 'score' || answers !== nameOfScore(match)) return match;
  if (button === 'undo') return stateOf(match).ending && isLongOver(match, at) ? match : undo(match);
  return withEvent(
    match,
    button === 'nextGame' ? { kind: button, at } : { kind: 'rally', winnerTeam: button, at },
  );
}

/** Nothing for a press that would change nothing, so that a refusal always means that the board was first. */
export function tapOn(match: Match, button: RemoteTap['button'], now: number): RemoteTap | undefined {
  const tap = { answers: nameOfScore(match), button };
  return withTap(match, tap, now) === match ? undefined : tap;
}

/** What the remote shows, and so what its next tap answers: the recorder's match with the taps still on their way. */
export function withWaitingTaps(match: Match, outbox: Sent<RemoteTap>[]): Match {
  return outbox.reduce((shown, { event, at }) => withTap(shown, event, at), match);
}

const timeOfRally = (event: MatchEvent | undefined): number | undefined =>
  event?.kind === 'rally' ? event.at : undefined;
const lastRallyAt = ({ log }: Match): number | undefined => timeOfRally(log[lastDecisionIndex(log)]);

/** Applies each tap at most once, and only to the score that it answers. */
export function hearTaps(
  before: { match: Match; heard: HeardTaps },
  taps: Sent<RemoteTap>[],
  now: number,
): { match: Match; heard: HeardTaps } {
  return taps.reduce(({ match, heard }, { id, at, event }) => {
    if (heard.some((tap) => tap.id === id)) return { match, heard };
    const isRally = typeof event.button === 'number';
    // A rally that the board scored and then took back was tapped there all the same.
    const tappedOnBoardAt = [lastRallyAt(match), timeOfRally(match.undone?.at(-1)?.events[0])].find(
      (rallyAt) =>
        rallyAt !== undefined &&
        at - rallyAt < SAME_RALLY_MS &&
        !heard.some((tap) => tap.rallyAt === rallyAt),
    );
    const next = isRally && tappedOnBoardAt !== undefined ? match : withTap(match, event, now);
    const rallyAt = isRally ? (tappedOnBoardAt ?? lastRallyAt(next)) : undefined;
    return {
      match: next,
      heard: [...heard, { id, counted: next !== match, rallyAt }].slice(-TAPS_REMEMBERED),
    };
  }, before);
}

/** Whether a tap on the board now would be for the rally that the remote has just scored. */
export function isJustScoredByRemote(match: Match, heard: HeardTaps, now: number): boolean {
  const { counted, rallyAt } = heard.at(-1) ?? {};
  if (!counted || rallyAt === undefined) return false;
  return rallyAt === lastRallyAt(match) && Math.abs(now - rallyAt) < SAME_RALLY_MS;
}

/** The latest of the remote's taps that did not count. */
export function refusedTapId(heard: HeardTaps): string | undefined {
  return heard.findLast(({ counted }) => !counted)?.id;
}
