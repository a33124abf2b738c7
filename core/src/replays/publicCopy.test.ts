import { expect, test } from 'vitest';
import { isOutOfDate, titleToOffer } from './publicCopy';
import { resultOf, snapshotOf } from './snapshot';
import { recordedMatch } from './testing/recordedMatches';

const first = recordedMatch('A'.repeat(11));
const playedOn = recordedMatch('A'.repeat(10) + 'BBAAA');
const replay = JSON.parse(
  JSON.stringify({ title: '11–0', result: resultOf(first), snapshot: snapshotOf(first) }),
);

test('a replay is out of date once its score or shots change, and not for what it never shows', () => {
  const [rally, ...rest] = first.log;
  expect(isOutOfDate(replay, playedOn)).toBe(true);
  expect(
    isOutOfDate(replay, { ...first, log: [{ ...rally, shots: rally.shots.slice(0, 3) }, ...rest] }),
  ).toBe(true);
  expect(
    isOutOfDate(replay, { ...first, players: [], log: [{ kind: 'timeout', team: 0 }, ...first.log] }),
  ).toBe(false);
});

test("a default title follows the score, and the owner's own stays", () => {
  expect(titleToOffer(first)).toBe('11–0');
  expect(titleToOffer(playedOn, replay)).toBe('11–1');
  expect(titleToOffer(playedOn, { ...replay, title: 'Club final' })).toBe('Club final');
});
