import { describe, expect, it } from 'vitest';
import { attendanceByRound } from './attendance';
import { nextRound } from './nextRound';
import { queueRanks, replayTurns } from './queue';
import { mostMeetings, play, session } from './testing/sessions';

describe('rotating doubles', () => {
  it.each([
    [8, 2, 7],
    [9, 2, 9],
    [10, 2, 10],
    [12, 3, 11],
    [13, 3, 13],
    [14, 3, 10],
    [16, 4, 15],
    [20, 4, 12],
    [24, 6, 12],
    [32, 8, 12],
    [40, 8, 15],
  ])(
    '%i players, %i courts, %i rounds: no partner twice, no opponent three times',
    (players, courts, rounds) => {
      for (let seed = 1; seed <= 50; seed++) {
        const most = mostMeetings(play(session('rotating', players, courts, seed), rounds).rounds);
        expect(most.partners, `seed ${seed}`).toBe(1);
        expect(most.opponents, `seed ${seed}`).toBeLessThanOrEqual(2);
      }
    },
  );
});

describe.each(['singles', 'fixed'] as const)('%s', (format) => {
  const size = format === 'fixed' ? 2 : 1;

  it('is a full round robin when at most one side rests', () => {
    for (let sides = 2; sides <= 17; sides++) {
      const { rounds } = play(session(format, sides * size, 8, sides), sides - 1 + (sides % 2));
      expect(rounds.flatMap((round) => round.courts)).toHaveLength((sides * (sides - 1)) / 2);
      expect(mostMeetings(rounds).opponents).toBe(1);
    }
  });

  it('avoids rematches when several sides rest', () => {
    for (let seed = 1; seed <= 20; seed++) {
      expect(mostMeetings(play(session(format, 11 * size, 4, seed), 7).rounds).opponents).toBe(1);
    }
  });
});

/** Searches every way to fill `games` courts with new match-ups that include all of `due`. */
function canAvoidRematch(due: string[], tied: string[], games: number, met: Set<string>): boolean {
  if (games === 0) return due.length === 0;
  const [first, ...others] = [...due, ...tied];
  if (first === undefined) return false;
  const without = (ids: string[], other = first): string[] =>
    ids.filter((id) => id !== first && id !== other);
  return (
    others.some(
      (other) =>
        !met.has([first, other].sort().join()) &&
        canAvoidRematch(without(due, other), without(tied, other), games - 1, met),
    ) ||
    (due.length === 0 && canAvoidRematch([], others, games, met))
  );
}

it.each([
  [7, 2],
  [8, 3],
  [9, 3],
  [12, 4],
])('gives %i singles players on %i courts a rematch only when the round forces one', (players, courts) => {
  for (let seed = 1; seed <= 10; seed++) {
    const { roster, rounds } = play(session('singles', players, courts, seed), 16);
    const ids = roster.map(({ id }) => id);
    const met = new Set<string>();
    rounds.forEach((round, index) => {
      const ranks = queueRanks(
        replayTurns(attendanceByRound('singles', rounds.slice(0, index), []), ids),
        false,
      );
      const cut = [...ranks].sort((a, b) => a - b)[2 * courts - 1]!;
      const due = ids.filter((_, at) => ranks[at]! < cut);
      const tied = ids.filter((_, at) => ranks[at] === cut);
      const games = round.courts.map(({ teamA, teamB }) => [...teamA, ...teamB].sort().join());
      expect(games.every((game) => !met.has(game))).toBe(canAvoidRematch(due, tied, courts, met));
      for (const game of games) met.add(game);
    });
  }
});

it('draws the same round for a seed in any roster order, and another for another seed', () => {
  const input = play(session('rotating', 15, 3), 3);
  const { courts } = nextRound(input);
  expect(nextRound({ ...input, roster: [...input.roster].reverse() }).courts).toEqual(courts);
  expect(nextRound({ ...input, seed: 2 }).courts).not.toEqual(courts);
});
