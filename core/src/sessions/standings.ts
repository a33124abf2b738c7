import { isScored, winnerOf } from './gameScores';
import { playersIn, type Session } from './session';

export interface Standing {
  id: string;
  rank: number;
  /** Games with a score. */
  played: number;
  wins: number;
  difference: number;
  pointsFor: number;
}

function compare(a: Standing, b: Standing): number {
  return b.wins - a.wins || b.difference - a.difference || b.pointsFor - a.pointsFor;
}

/** Everyone with a scored game, leavers included. Full ties share a rank, and a draw is nobody's win. */
export function standings({ rounds }: Pick<Session, 'rounds'>): Standing[] {
  const rows = new Map<string, Standing>();
  function credit(team: readonly string[], own: number, opposing: number, hasWon: boolean): void {
    for (const id of team) {
      const row = rows.get(id) ?? { id, rank: 0, played: 0, wins: 0, difference: 0, pointsFor: 0 };
      row.played += 1;
      row.wins += hasWon ? 1 : 0;
      row.difference += own - opposing;
      row.pointsFor += own;
      rows.set(id, row);
    }
  }
  for (const game of rounds.flatMap((round) => round.courts).filter(isScored)) {
    credit(game.teamA, game.scoreA, game.scoreB, winnerOf(game) === 0);
    credit(game.teamB, game.scoreB, game.scoreA, winnerOf(game) === 1);
  }
  const sorted = [...rows.values()].sort(compare);
  return sorted.map((row) => ({ ...row, rank: sorted.findIndex((other) => compare(other, row) === 0) + 1 }));
}

/** Games on court so far, with or without a score. */
export function gamesPlayed({ rounds }: Pick<Session, 'rounds'>): Map<string, number> {
  const counts = new Map<string, number>();
  for (const id of rounds.flatMap((round) => round.courts).flatMap(playersIn))
    counts.set(id, (counts.get(id) ?? 0) + 1);
  return counts;
}
