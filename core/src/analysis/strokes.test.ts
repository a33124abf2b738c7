import { expect, test } from 'vitest';
import { recordedMatch } from '../replays/testing/recordedMatches';
import { fromInches, seenFrom } from './court';
import { matchStats } from './matchStats';
import { dinksOf, strokesOf, thirdShotDrop } from './strokes';

/** Spots are `[kind, inches along the court]`. The net is at 264, and the kitchen lines at 180 and 348. */
function strokes(end, spots, endReason = 'winner') {
  const shots = [['serve', 540], ['hit', -10], ...spots].map(([kind, y, x = 120]) => ({
    kind,
    player: 0,
    ...seenFrom(end, fromInches({ x, y })),
  }));
  return strokesOf({ kind: 'rally', winnerTeam: 0, endReason, shots });
}

// prettier-ignore
test.each([
  ['bounces in the far kitchen', [['bounce', 220], ['hit', 150]], 'winner', 'made'],
  ['bounces on the kitchen line', [['bounce', 180], ['hit', 150]], 'winner', 'made'],
  ['lands there untouched', [['land', 220]], 'winner', 'made'],
  ['is played from inside it', [['hit', 200]], 'kitchenFault', 'made'],
  ['is made, and the reply is netted', [['bounce', 220], ['hit', 170], ['land', 262]], 'net', 'made'],
  ['hits the far side of the tape', [['land', 260]], 'net', 'failed'],
  ['falls on its own side', [['land', 300]], 'net', 'failed'],
  ['bounces an inch past the line', [['bounce', 179], ['hit', 150]], 'winner', 'none'],
  ['is volleyed from behind the line', [['hit', 170]], 'winner', 'none'],
  ['lands wide of the kitchen', [['land', 220, -5]], 'out', 'none'],
  ['has no recorded landing', [], 'doubleBounce', 'none'],
])('a third shot that %s', (_, spots, endReason, expected) => {
  for (const end of [0, 1]) {
    const drop = thirdShotDrop(strokes(end, [['hit', 500], ...spots], endReason));
    expect(drop ? (drop.reachesKitchen ? 'made' : 'failed') : 'none').toBe(expected);
  }
});

// prettier-ignore
test("a stroke from the receivers' end is no third shot", () => {
  for (const end of [0, 1])
    expect(thirdShotDrop(strokes(end, [['hit', 170], ['land', 264]], 'net'))).toBeUndefined();
});

// prettier-ignore
test('with the far hits untapped, the third shot is still the third and the fifth is not', () => {
  const untapped = (...spots) =>
    strokesOf({ shots: [['serve', 540], ...spots].map(([kind, y]) => ({ kind, ...fromInches({ x: 120, y }) })) });
  const fifthDrops = untapped(['hit', 500], ['hit', 360], ['land', 220]);
  expect([thirdShotDrop(fifthDrops), dinksOf(fifthDrops).length]).toEqual([undefined, 1]);
  expect(thirdShotDrop(untapped(['bounce', 450], ['hit', 500], ['bounce', 220], ['hit', 360])).number).toBe(3);
});

test('a netted return is no third shot', () => {
  expect(thirdShotDrop(strokes(0, [['land', 264]], 'net'))).toBeUndefined();
});

// prettier-ignore
test.each([
  ['from 3 ft behind the line', [['hit', 144], ['bounce', 300]], 1],
  ['from an inch further back', [['hit', 143], ['bounce', 300]], 0],
  ['from inside the kitchen', [['hit', 220], ['bounce', 348]], 1],
  ['past the far kitchen', [['hit', 170], ['bounce', 349]], 0],
  ['answered by another', [['hit', 170], ['hit', 340], ['land', 200]], 2],
])('a fourth stroke %s', (_, spots, count) => {
  // The third stroke would be a dink if it were later.
  for (const end of [0, 1])
    expect(dinksOf(strokes(end, [['hit', 360], ['bounce', 200], ...spots]))).toHaveLength(count);
});

test('the rate counts each team’s drops on both sides of an ends switch', () => {
  const { setup, log } = recordedMatch('A'.repeat(8) + 'BB');
  log[7] = { ...log[7], endReason: 'net', shots: log[7].shots.slice(0, 5) };
  expect(matchStats(setup, log).thirdShotDrops).toEqual([
    { won: 8, played: 9 },
    { won: 1, played: 1 },
  ]);
  const scored = recordedMatch('AAB', { mode: 'score' });
  expect(matchStats(setup, scored.log).thirdShotDrops[0]).toEqual({ won: 0, played: 0 });
});
