import type { StoredLog } from '../scoring/logSchema';
import type { PublicReplay } from './schema';
import { openSnapshot, resultOf, scoreLine, snapshotOf, type Replayable } from './snapshot';

const FINGERPRINT_RALLIES = 5;

/**
 * The winners and lengths, to the millisecond, of a match's first rallies. No two matches that were played share
 * them, and every copy of one does, however it was renamed or ended.
 */
export function fingerprintOf(log: StoredLog): string {
  return log
    .filter((event) => Array.isArray(event))
    .slice(0, FINGERPRINT_RALLIES)
    .map(([winner, elapsed]) => `${winner}:${elapsed}`)
    .join(' ');
}

/** Whether publishing the match now would show anything else than its replay does. */
export function isOutOfDate({ snapshot }: Pick<PublicReplay, 'snapshot'>, match: Replayable): boolean {
  // Both are made afresh, since the replay may be in an older format, which left out the starts of games.
  const shown = ({ log, ...rest }: Replayable): string =>
    JSON.stringify(snapshotOf({ ...rest, log: log.filter(({ kind }) => kind !== 'nextGame') }));
  return shown(openSnapshot(snapshot)) !== shown(match);
}

/** The match's score, unless the owner has given its replay a title of their own. */
export function titleToOffer(match: Replayable, replay?: Pick<PublicReplay, 'title' | 'result'>): string {
  return replay && replay.title !== scoreLine(replay.result.games)
    ? replay.title
    : scoreLine(resultOf(match).games);
}
