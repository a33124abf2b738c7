import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { unpackMatch } from '../scoring/schema';
import { shareMatch, withSeen } from './sharedMatch';
import { newMatch } from './testing/newMatch';

const SECRET = randomUUID();
const shots = [{ player: 0, kind: 'serve', x: 0.75, y: 0, source: 'recorder' }];
const stored = newMatch({
  players: ['Aki', 'Ben', 'Cho', 'Dao'].map((name) => ({ name, userId: SECRET })),
  log: [{ kind: 'rally', winnerTeam: 0, at: 10, endReason: 'out', shots }],
  sessionId: SECRET,
  recorderId: SECRET,
  updatedAt: 10,
});

test('another screen is told names and scores, and no more', () => {
  const shared = shareMatch(stored);
  expect(JSON.stringify(shared)).not.toContain(SECRET);
  expect(unpackMatch(shared).log).toEqual([{ kind: 'rally', winnerTeam: 0, at: 10 }]);
});

test('rallies seen live join the stored match, which keeps its shots and members', () => {
  const later = { ...stored, updatedAt: 20, log: [...stored.log, { kind: 'rally', winnerTeam: 1, at: 20 }] };
  expect(withSeen(stored, unpackMatch(shareMatch(later)))).toEqual({ ...later, updatedAt: 10 });
  expect(withSeen(later, unpackMatch(shareMatch(stored)))).toBe(later);
});
