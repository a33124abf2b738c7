import type { MatchEvent, MatchSetup } from '../scoring/types';
import { commentaryOf, type TimedRemark } from './commentary';
import { pacingOf } from './pacing';
import { replayRallies, type ReplayRally } from './rallies';

/** Times are milliseconds from the start of the replay. */
export interface Scene {
  rally: ReplayRally;
  start: number;
  /** When the rally's result joins the score. */
  scoredAt: number;
  remarks: TimedRemark[];
}

export interface Script {
  scenes: Scene[];
  /** In order, each time at which anything but a position changes. */
  cues: number[];
  end: number;
}

export function scriptOf(setup: MatchSetup, log: readonly MatchEvent[]): Script {
  let end = 0;
  const scenes = replayRallies(setup, log).map((rally): Scene => {
    const pacing = pacingOf(rally.event);
    const start = end;
    end += pacing.end;
    return { rally, start, scoredAt: start + pacing.result, remarks: commentaryOf(rally) };
  });
  const cues = scenes.flatMap(({ start, remarks }) => remarks.map(({ at }) => start + at));
  return { scenes, cues: [...new Set([...cues, end])], end };
}
