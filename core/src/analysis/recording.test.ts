import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { LIMITS } from '../common/limits';
import { undo, withEvent } from '../scoring/log';
import { packMatch, storedMatchSchema, unpackMatch } from '../scoring/schema';
import { recordingSchema } from './markSchema';
import { fileMark, followLog, openPlay, swapHitter } from './recording';
import { answerQuestion, settle } from './settle';
import { strokesOf, thirdShotDrop } from './strokes';
import { isRepeat, storablePoint } from './taps';
import { ralliesOf, SPOTS, unrecordedMatch } from './testing/recordings';
import { undoRally, undoShot } from './undo';

/** One phone with no assistant. Each step comes `pause` milliseconds after the one before. */
function recorder(match = unrecordedMatch()) {
  let now = 0;
  const phone = {
    match,
    recording: followLog(undefined, match.log, now),
    limit: undefined,
    pause: 2000,
    edit(change) {
      now += phone.pause;
      const after = settle(change({ match: phone.match, recording: phone.recording }, now), {
        now,
        assistants: [],
      });
      Object.assign(phone, { limit: undefined }, after, {
        recording: followLog(after.recording, after.match.log, now),
      });
    },
    press(kind, fields = {}) {
      const id = randomUUID();
      phone.edit((recorded, ts) => fileMark(recorded, { id, kind, ts, source: 'recorder', ...fields }));
      return id;
    },
    tap: (spot) => phone.press('hit', storablePoint(spot)),
    doubleTap: (spot) => phone.press('land', { ...storablePoint(spot), takesBack: phone.tap(spot) }),
    rally(hits) {
      for (let hit = 0; hit < hits; hit++) phone.tap(hit % 2 ? SPOTS.nearRight : SPOTS.farBox);
    },
    rallies: () => ralliesOf(phone.match),
    strokes: () => openPlay(phone).strokes,
  };
  return phone;
}

test('taps pair up only when close in both time and place', () => {
  const first = { x: 100, y: 100, time: 0 };
  expect(isRepeat(first, { x: 124, y: 100, time: 300 })).toBe(true);
  expect(isRepeat(first, { x: 100, y: 100, time: 301 })).toBe(false);
  expect(isRepeat(first, { x: 100, y: 125, time: 10 })).toBe(false);
});

test('a double tap in the kitchen on a serve ends one rally, not two', () => {
  const phone = recorder();
  phone.doubleTap(SPOTS.farKitchen);
  expect([phone.rallies(), phone.recording.open.marks]).toEqual([['B serviceFault: serve land'], []]);
});

test.each(['doubleBounce', 'kitchenFault'])(
  'a double press on %s scores one rally, and a later press another',
  (kind) => {
    const phone = recorder();
    phone.rally(2);
    phone.pause = 400;
    for (let press = 0; press < 3; press++) phone.press(kind);
    expect(phone.rallies()).toHaveLength(1);
    phone.pause = 2000;
    phone.press(kind);
    expect(phone.rallies()).toHaveLength(2);
  },
);

test('what is recorded is stored and read back unchanged, even a tap far outside', () => {
  const phone = recorder();
  phone.tap({ x: 0.3012, y: -0.031 });
  phone.doubleTap({ x: 9, y: 9 });
  expect(unpackMatch(storedMatchSchema.parse(packMatch(phone.match)))).toEqual(phone.match);
  expect(recordingSchema.parse(JSON.parse(JSON.stringify(phone.recording)))).toEqual(phone.recording);
});

test('a rally in play that the first release stored is played on', () => {
  const phone = recorder();
  const marks = [{ id: randomUUID(), kind: 'hit', ts: 5, source: 'recorder', ...SPOTS.farBox }];
  phone.recording = recordingSchema.parse({ open: { id: randomUUID(), basis: '-1@0', marks }, ended: [] });
  phone.doubleTap(SPOTS.tape);
  expect(phone.rallies()).toEqual(['A net: serve hit land']);
});

test.each([
  ['Undo shot', undoShot],
  ["a result's own Undo", (recorded) => ({ ...recorded, match: undo(recorded.match) })],
])('%s takes back an accidental ending and keeps the shots', (_, takeBack) => {
  const phone = recorder();
  phone.rally(3);
  for (const end of [() => phone.doubleTap(SPOTS.nearLeft), () => phone.press('kitchenFault')]) {
    end();
    phone.edit(takeBack);
    expect([phone.rallies(), phone.strokes()]).toEqual([[], 4]);
  }
  phone.edit(undoShot);
  phone.doubleTap(SPOTS.farBox);
  expect(phone.rallies()).toEqual(['A winner: serve hit hit land']);
});

test('Undo rally throws away the rally in play, and only with none the last result', () => {
  const phone = recorder();
  phone.rally(2);
  phone.doubleTap(SPOTS.farBox);
  phone.rally(2);
  phone.edit(undoRally);
  expect([phone.rallies().length, phone.strokes()]).toEqual([1, 1]);
  phone.edit(undoRally);
  expect([phone.rallies().length, phone.strokes()]).toEqual([0, 1]);
});

test('a time-out leaves the rally in play, and a correction does not', () => {
  const phone = recorder();
  const add = (event) =>
    phone.edit((recorded, at) => ({ ...recorded, match: withEvent(recorded.match, { ...event, at }) }));
  phone.rally(1);
  add({ kind: 'timeout', team: 0 });
  expect(phone.strokes()).toBe(2);
  add({ kind: 'correction', a: 2, b: 0, serverPlayer: 0, serverNumber: 1 });
  expect(phone.strokes()).toBe(1);
});

test("with the far hits untapped, a ball beyond the near baseline is not taken for the near team's", () => {
  const phone = recorder();
  phone.tap(SPOTS.nearRight);
  phone.doubleTap(SPOTS.beyondNearBaseline);
  expect([phone.rallies(), phone.recording.open.question]).toEqual([[], 'winner']);
  phone.edit(undoShot);
  expect([phone.strokes(), phone.recording.open.question]).toEqual([3, undefined]);
  phone.doubleTap(SPOTS.beyondNearBaseline);
  phone.edit((recorded, now) => answerQuestion(recorded, 0, now));
  expect(phone.rallies()).toEqual(['A tap: serve hit land']);
  expect(phone.recording.ended).toMatchObject([{ status: 'settled' }]);
});

const NEAR_WIDE = { x: -0.08, y: 0.95 };
const DEEP_IN_NEAR_COURT = { x: 0.2, y: 0.95 };

test.each([
  ['wide of the near sideline', (phone) => phone.doubleTap(NEAR_WIDE), 'B out'],
  ['on the tape', (phone) => phone.doubleTap(SPOTS.tape), 'B net'],
  ['by Double bounce', (phone) => phone.press('doubleBounce'), 'A doubleBounce'],
  ['by Kitchen fault', (phone) => phone.press('kitchenFault'), 'B kitchenFault'],
])('a rally ended %s is asked about only if hits went untapped', (_, end, result) => {
  const phone = recorder();
  phone.tap(SPOTS.nearRight);
  end(phone);
  expect([phone.rallies(), phone.recording.open.question]).toEqual([[], 'winner']);
  phone.edit(undoRally);
  phone.rally(2);
  end(phone);
  expect(phone.rallies()).toEqual([expect.stringContaining(result)]);
});

test.each([
  ['deep in the near court', DEEP_IN_NEAR_COURT, 'B tap'],
  ['beyond the far baseline', SPOTS.beyondFarBaseline, 'B out'],
  ['in the far court', SPOTS.farBox, 'A winner'],
])('with the far hits untapped, a ball %s is scored unasked, and is no failed drop', (_, spot, result) => {
  const phone = recorder();
  phone.tap(SPOTS.nearRight);
  phone.doubleTap(spot);
  expect(phone.rallies()).toEqual([`${result}: serve hit land`]);
  expect(thirdShotDrop(strokesOf(phone.match.log[0]))).toBeUndefined();
});

test.each([
  ['long', SPOTS.beyondNearBaseline, [], 'winner'],
  ['wide', NEAR_WIDE, [], 'winner'],
  ['in', DEEP_IN_NEAR_COURT, ['B tap: serve land'], undefined],
])('an untapped return that lands %s is no service fault', (_, spot, scored, question) => {
  const phone = recorder();
  phone.doubleTap(spot);
  expect([phone.rallies(), phone.recording.open.question]).toEqual([scored, question]);
});

test('one hit missed early in a rally raises no question', () => {
  const phone = recorder();
  phone.tap(SPOTS.nearRight);
  phone.rally(4);
  phone.doubleTap(SPOTS.tape);
  expect(phone.rallies()).toEqual([expect.stringContaining('B net')]);
});

test('one tap gives the last hit to the partner, and another gives it back', () => {
  const phone = recorder();
  phone.rally(2);
  expect([swapHitter(phone), swapHitter(swapHitter(phone))].map((each) => openPlay(each).hitter)).toEqual([
    1, 0,
  ]);
});

test('an awarded rally has no shots, and none is scored between games', () => {
  const phone = recorder(unrecordedMatch([], { bestOf: 3 }));
  phone.pause = 100;
  for (let tap = 0; tap < 12; tap++) phone.press('award', { team: 0 });
  expect(phone.rallies()).toEqual(Array(11).fill('A tap:'));
});

test('a rally refuses shots past its limit and can still end', () => {
  const phone = recorder();
  phone.rally(210);
  expect(phone.limit).toBe('shotsPerRally');
  phone.doubleTap(SPOTS.farBox);
  expect(phone.match.log).toMatchObject([
    { winnerTeam: 0, endReason: 'winner', shots: { length: LIMITS.shotsPerRally } },
  ]);
});

test('near the size limit shots are refused, and the match is scored to its last event within it', () => {
  const shots = Array(200).fill({ player: 0, kind: 'hit', x: 0.5, y: 0.5, source: 'recorder' });
  const even = (from, count, fields) =>
    Array.from({ length: count }, (_, index) => ({
      kind: 'rally',
      winnerTeam: (from + index) % 2,
      ...fields(index),
    }));
  const phone = recorder(
    unrecordedMatch(
      even(0, 260, () => ({ endReason: 'winner', shots })),
      { scoring: 'rally' },
    ),
  );
  for (let rally = 0; rally < 40 && !phone.limit; rally++) {
    phone.rally(100);
    phone.press('award', { team: rally % 2 });
  }
  expect(phone.limit).toBe('bytesPerMatch');
  expect(phone.match.log.at(-1).shots).toBeUndefined();

  const { log } = phone.match;
  const bare = even(log.length, LIMITS.eventsPerMatch - log.length, (index) => ({
    endReason: 'kitchenFault',
    at: index * 86_400_000,
  }));
  phone.edit((recorded) => ({ ...recorded, match: { ...recorded.match, log: [...log, ...bare] } }));
  expect(JSON.stringify(packMatch(phone.match)).length).toBeLessThan(LIMITS.bytesPerMatch);
  phone.press('doubleBounce');
  expect(phone.limit).toBe('eventsPerMatch');
});
