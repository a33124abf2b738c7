import { dinksOf, strokesOf, thirdShotDrop } from '../analysis/strokes';
import type { EndReason, PlayerIndex } from '../scoring/types';
import { pacingOf } from './pacing';
import type { ReplayRally } from './rallies';

/** What is said, without words. The app words it from the rally, in its own language. */
export type Remark =
  | { kind: 'corrected' | 'endsSwitched' | 'call' | 'gamePoint' | 'matchPoint' | 'outcome' | 'earlyEnd' }
  | { kind: 'dropMade' | 'dropFailed' | Exclude<EndReason, 'tap'>; player: PlayerIndex }
  | { kind: 'dinks'; count: number };

/** `at` is in milliseconds from the start of the rally. */
export type TimedRemark = Remark & { at: number };

export function commentaryOf(rally: ReplayRally): TimedRemark[] {
  const { before, after, next, event } = rally;
  const pacing = pacingOf(event);
  const strokes = strokesOf(event);
  const remarks: TimedRemark[] = [];

  if (before.lastOutcome === 'correction') remarks.push({ kind: 'corrected', at: 0 });
  if (rally.followsEndsSwitch) remarks.push({ kind: 'endsSwitched', at: 0 });
  if (before.gamePointTeam !== null)
    remarks.push({ kind: before.isMatchPoint ? 'matchPoint' : 'gamePoint', at: 0 });
  remarks.push({ kind: 'call', at: 0 });

  const drop = thirdShotDrop(strokes);
  if (drop)
    remarks.push({
      kind: drop.isNetted ? 'dropFailed' : 'dropMade',
      player: drop.shot.player,
      at: pacing.shots[drop.arrival]!,
    });
  dinksOf(strokes).forEach(({ arrival }, index) =>
    remarks.push({ kind: 'dinks', count: index + 1, at: pacing.shots[arrival]! }),
  );

  const at = pacing.result;
  const { endReason = 'tap' } = event;
  const player = endReason === 'serviceFault' ? before.serverPlayer : event.shots?.at(-1)?.player;
  // A match at its size limit keeps a rally's reason but not its shots, and then nobody can be named.
  if (endReason !== 'tap' && player !== undefined && !drop?.isNetted)
    remarks.push({ kind: endReason, player, at });
  remarks.push({ kind: 'outcome', at });
  if (next.ending && !after.ending) remarks.push({ kind: 'earlyEnd', at });
  return remarks;
}

/** What is on show `elapsed` milliseconds into the rally. Each dink count replaces the one before. */
export function remarksBy(remarks: readonly TimedRemark[], elapsed: number): TimedRemark[] {
  const said = remarks.filter(({ at }) => at <= elapsed);
  const lastCount = said.findLast(({ kind }) => kind === 'dinks');
  return said.filter((remark) => remark.kind !== 'dinks' || remark === lastCount);
}
