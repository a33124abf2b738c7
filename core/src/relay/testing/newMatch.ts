import { randomUUID } from 'node:crypto';
import type { Match } from '../../scoring/match';
import { DOUBLES } from '../../scoring/testing/fixtures';

/** Side-out doubles, best of three. */
export function newMatch(fields: Partial<Match> = {}): Match {
  return {
    id: randomUUID(),
    createdAt: 0,
    updatedAt: 0,
    setup: { ...DOUBLES, bestOf: 3 },
    mode: 'score',
    players: [1, 2, 3, 4].map((number) => ({ name: `Player ${number}` })),
    log: [],
    ...fields,
  };
}
