import { expect, it } from 'vitest';
import { mostMeetings, play, player, session } from './testing/sessions';
import type { PairingInput } from './types';

function expectNoRepeat(seeds: number, evening: (seed: number) => PairingInput): void {
  for (let seed = 1; seed <= seeds; seed++) {
    const { format, rounds } = evening(seed);
    expect(mostMeetings(rounds)[format === 'rotating' ? 'partners' : 'opponents'], `seed ${seed}`).toBe(1);
  }
}

it.each([
  ['singles', 7, 2, 10],
  ['singles', 10, 3, 15],
  ['fixed', 14, 2, 10],
  ['rotating', 7, 1, 10],
] as const)('%s, %i players, %i courts: no repeat in %i rounds', (format, players, courts, rounds) => {
  expectNoRepeat(50, (seed) => play(session(format, players, courts, seed), rounds));
});

it.each(['singles', 'rotating'] as const)(
  '%s: up to 16 players repeat nothing until the pairings run out, or for 20 rounds',
  (format) => {
    const perCourt = format === 'singles' ? 2 : 4;
    for (let players = 4; players <= 16; players++) {
      for (let places = perCourt; places <= players - 2; places += perCourt) {
        // With two resting, doubles follows a ready-made schedule, which has a round for each player.
        const longest = format === 'rotating' && places === players - 2 ? players : 20;
        const rounds = Math.min(longest, Math.floor((players * (players - 1)) / places));
        expectNoRepeat(3, (seed) =>
          play({ ...session(format, players, places / perCourt, seed), mixGroups: true }, rounds),
        );
      }
    }
  },
);

it('plans again after a late arrival', () => {
  expectNoRepeat(20, (seed) => {
    const early = play(session('singles', 6, 2, seed), 2);
    return play({ ...early, roster: [...early.roster, player(6)] }, 7);
  });
});
