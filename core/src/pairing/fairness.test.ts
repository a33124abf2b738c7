import { expect, it } from 'vitest';
import { roundCapacity } from './capacity';
import { nextRound } from './nextRound';
import { seededRandom } from './random';
import { onCourt, play, player, session } from './testing/sessions';
import type { PairingInput, Round } from './types';

/** Plays an evening beside a running per-player count, kept apart from the engine's own. */
function checkEvening(start: PairingInput, length: number, changes: boolean): void {
  const { format, courts, seed } = start;
  const label = `${format}, ${start.roster.length} players, ${courts} courts`;
  const randomBelow = seededRandom(seed, 99);
  const roster = start.roster.map((entry) => ({ ...entry }));
  const rounds: Round[] = [];
  const games = new Map<string, number>();
  const lastPlayed = new Map<string, number>();
  const gamesOf = (id: string): number => games.get(id) ?? 0;
  const rank = (id: string): number => gamesOf(id) * 1000 + lastPlayed.get(id)!;
  let before: string[] = [];
  let minimum = 0;

  for (let number = 1; number <= length; number++) {
    if (changes && number > 2) {
      const entry = roster[randomBelow(roster.length)]!;
      const away = roster.find(({ active }) => !active);
      if (number % 3 === 0) entry.active = false;
      else if (number % 3 === 1) roster.push(player(roster.length));
      else if (away) away.active = true;
    }
    const active = roster.filter((entry) => entry.active);
    const present = active
      .filter(
        (entry) =>
          format !== 'fixed' || active.some((other) => other !== entry && other.pairId === entry.pairId),
      )
      .map(({ id }) => id);
    const staying = present.filter((id) => before.includes(id));
    if (before.length > 0) minimum = Math.min(...(staying.length > 0 ? staying : before).map(gamesOf));
    for (const id of present.filter((each) => !before.includes(each))) {
      games.set(id, Math.max(gamesOf(id), minimum));
      lastPlayed.set(id, 0);
    }

    const round = nextRound({ ...start, roster, rounds });
    const playing = onCourt(round);
    expect([...playing, ...round.resting].sort(), label).toEqual([...present].sort());
    expect(round.courts.length, label).toBe(
      Math.min(courts, Math.floor(present.length / (format === 'singles' ? 2 : 4))),
    );
    expect(Math.max(...playing.map(rank)), label).toBeLessThanOrEqual(Math.min(...round.resting.map(rank)));
    for (const id of playing) {
      games.set(id, gamesOf(id) + 1);
      lastPlayed.set(id, number);
    }
    expect(Math.max(...present.map(gamesOf)) - Math.min(...present.map(gamesOf)), label).toBeLessThanOrEqual(
      1,
    );
    rounds.push(round);
    before = present;
  }
}

it.each(['rotating', 'fixed', 'singles'] as const)(
  '%s keeps the rest rule as people come and go',
  (format) => {
    for (let players = 2; players <= 64; players++) {
      for (let courts = 1; courts <= 8; courts++)
        checkEvening(session(format, players, courts, players * 8 + courts), 8, true);
    }
  },
);

it('keeps the rest rule through ready-made schedules and past their end', () => {
  for (const players of [4, 5, 8, 9, 10, 12, 13, 14, 16, 17, 18, 20, 21, 24, 25, 28, 29, 32]) {
    checkEvening(session('rotating', players, players >> 2), 2 * players, false);
  }
  for (let players = 2; players <= 17; players++)
    checkEvening(session('singles', players, 8), 2 * players, false);
});

it('plays all 3 who rested next, with 7 players on 1 court', () => {
  const { rounds } = play(session('rotating', 7, 1), 15);
  rounds.slice(1).forEach((round, index) => {
    expect(onCourt(round)).toEqual(expect.arrayContaining(rounds[index]!.resting));
  });
});

it('opens the second court for an eighth player', () => {
  const input = play(session('rotating', 7, 2), 2);
  expect(nextRound(input).courts).toHaveLength(1);
  expect(nextRound({ ...input, roster: [...input.roster, player(7)] }).courts).toHaveLength(2);
});

it('never pairs a removed player again', () => {
  const input = play(session('rotating', 9, 2), 2);
  const roster = input.roster.map((entry) => ({ ...entry, active: entry.id !== 'p3' }));
  expect(
    play({ ...input, roster }, 10)
      .rounds.slice(2)
      .flatMap(onCourt),
  ).not.toContain('p3');
});

it.each(['rotating', 'fixed'] as const)('leaves a substitution out of the count in %s', (format) => {
  const input = play(session(format, 12, 1), 2);
  const [first, drawn] = input.rounds as [Round, Round];
  const game = drawn.courts[0]!;
  const waiting = drawn.resting.filter((id) => first.resting.includes(id));
  const change = { out: game.teamA[0]!, in: waiting[0]! };
  const changed: Round = {
    ...drawn,
    courts: [{ ...game, teamA: [change.in, game.teamA[1]!] }],
    resting: drawn.resting.filter((id) => id !== change.in),
    substitutions: [change],
  };
  expect(onCourt(nextRound({ ...input, rounds: [first, changed] })).sort()).toEqual(waiting.sort());
});

it('keeps fixed pairs together, and sets aside a player whose partner is away', () => {
  const input = session('fixed', 7, 2);
  expect(roundCapacity(input)).toEqual({
    courtsUsed: 1,
    restingCount: 3,
    needingPartner: ['p6'],
    canMixGroups: false,
  });
  const teams = play(input, 3).rounds.flatMap(({ courts }) =>
    courts.flatMap(({ teamA, teamB }) => [teamA.join(), teamB.join()]),
  );
  expect(new Set(teams)).toEqual(new Set(['p0,p1', 'p2,p3', 'p4,p5']));
});

it('mixes groups that would never meet only when asked', () => {
  const input = session('rotating', 8, 1);
  const groups = (mixGroups: boolean): number =>
    new Set(play({ ...input, mixGroups }, 8).rounds.map((round) => onCourt(round).sort().join())).size;
  expect(roundCapacity(input).canMixGroups).toBe(true);
  expect(groups(false)).toBe(2);
  expect(groups(true)).toBeGreaterThan(4);
});

it('refuses an impossible court count or a repeated id', () => {
  expect(() => nextRound(session('singles', 4, 0))).toThrow('1 to 8 courts');
  expect(() => nextRound({ ...session('singles', 0, 1), roster: [player(0), player(0)] })).toThrow(
    'id of their own',
  );
});
