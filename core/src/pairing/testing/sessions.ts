import { nextRound } from '../nextRound';
import type { PairingInput, RosterEntry, Round, SessionFormat } from '../types';

export function player(index: number): RosterEntry {
  return { id: `p${index}`, name: 'Ken', active: true, pairId: index >> 1 };
}

export function session(format: SessionFormat, players: number, courts: number, seed = 1): PairingInput {
  return {
    format,
    courts,
    seed,
    roster: Array.from({ length: players }, (_, index) => player(index)),
    rounds: [],
  };
}

export function play(start: PairingInput, count: number): PairingInput {
  const rounds = [...start.rounds];
  for (let round = 0; round < count; round++) rounds.push(nextRound({ ...start, rounds }));
  return { ...start, rounds };
}

export function onCourt(round: Round): string[] {
  return round.courts.flatMap(({ teamA, teamB }) => [...teamA, ...teamB]);
}

/** The most times that any two players were partners, and opponents. */
export function mostMeetings(rounds: readonly Round[]): { partners: number; opponents: number } {
  const games = rounds.flatMap((round) => round.courts);
  const most = (meetings: string[][]): number => {
    const counts = new Map<string, number>();
    for (const ids of meetings) {
      const key = [...ids].sort().join();
      counts.set(key, (counts.get(key) ?? 0) + 1);
    }
    return Math.max(...counts.values());
  };
  return {
    partners: most(games.flatMap(({ teamA, teamB }) => [teamA, teamB])),
    opponents: most(games.flatMap(({ teamA, teamB }) => teamA.flatMap((a) => teamB.map((b) => [a, b])))),
  };
}
