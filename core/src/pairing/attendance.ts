import { entrantKey, type Entrant } from './entrants';
import type { Round, SessionFormat } from './types';

/** A round as it was drawn, before any substitution, in entrant keys. */
export interface Attendance {
  /** In seat order, court by court. */
  playing: string[];
  resting: string[];
}

function withoutSubstitutions(round: Round): { playing: string[]; resting: string[] } {
  let playing = round.courts.flatMap(({ teamA, teamB }) => [...teamA, ...teamB]);
  let resting = round.resting;
  for (const change of [...(round.substitutions ?? [])].reverse()) {
    playing = playing.map((id) => (id === change.in ? change.out : id));
    resting = [...resting.filter((id) => id !== change.out), change.in];
  }
  return { playing, resting };
}

function inPairs(ids: readonly string[]): Entrant[] {
  return Array.from({ length: ids.length >> 1 }, (_, pair) => ids.slice(2 * pair, 2 * pair + 2));
}

/** A substitution disturbs the order of the resting list, so known pairs are picked out first. */
function regroup(ids: readonly string[], knownPairs: readonly Entrant[]): Entrant[] {
  const intact = knownPairs.filter((pair) => pair.every((id) => ids.includes(id)));
  const placed = new Set(intact.flat());
  return [...intact, ...inPairs(ids.filter((id) => !placed.has(id)))];
}

export function attendanceByRound(
  format: SessionFormat,
  rounds: readonly Round[],
  entrants: readonly Entrant[],
): Attendance[] {
  if (format !== 'fixed') return rounds.map(withoutSubstitutions);

  let knownPairs = entrants;
  return rounds.map((round) => {
    const ids = withoutSubstitutions(round);
    const playing = inPairs(ids.playing);
    const resting = round.substitutions?.length ? regroup(ids.resting, knownPairs) : inPairs(ids.resting);
    knownPairs = [...playing, ...resting];
    return { playing: playing.map(entrantKey), resting: resting.map(entrantKey) };
  });
}
