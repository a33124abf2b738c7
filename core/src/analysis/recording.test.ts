import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LIMITS } from '../common/limits';
import { packMatch, storedMatchSchema, unpackMatch } from '../scoring/schema';
import { recordingSchema } from './markSchema';
import { undo } from '../scoring/log';
import { DOUBLES } from '../scoring/testing/fixtures';
import { followLog, recordMark, swapHitter } from './recording';
import { isRepeat, landingOf, storablePoint } from './taps';

let serial = 0;
const newId = () => `00000000-0000-4000-8000-${String(serial++).padStart(12, '0')}`;
const ASSISTANT = { source: 'assistant', side: 1 };

function recorder(log = [], setup = DOUBLES) {
  const players = [1, 2, 3, 4].map(() => ({ name: '' }));
  const match = { id: newId(), createdAt: 0, updatedAt: 0, setup, mode: 'analysis', players, log };
  const phone = {
    match,
    recording: followLog(undefined, log, newId()),
    limit: undefined,
    /** A mark for the rally that is open now. It may be delivered later. */
    mark: (kind, ts, x, y, extra = {}) => ({
      rallyId: phone.recording.open.id,
      mark: {
        id: newId(),
        kind,
        ts,
        source: 'recorder',
        ...(x !== undefined && storablePoint({ x, y })),
        ...extra,
      },
    }),
    doubleTap(ts, x, y, extra = {}) {
      const first = phone.mark('hit', ts, x, y, extra);
      return [first, landingOf(first, newId())];
    },
    take(...marks) {
      for (const mark of marks)
        Object.assign(phone, { limit: undefined }, recordMark(phone, mark, { rallyId: newId(), at: serial }));
    },
    setLog(next) {
      phone.match = { ...phone.match, log: next };
      phone.recording = followLog(phone.recording, next, newId());
    },
    /** Such as "1 out: serve hit land". */
    rallies: () =>
      phone.match.log.map(
        ({ winnerTeam, endReason, shots = [] }) =>
          `${winnerTeam} ${endReason}: ${shots.map(({ kind }) => kind).join(' ')}`,
      ),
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
  phone.take(...phone.doubleTap(0, 0.3, 0.4));
  expect(phone.rallies()).toEqual(['1 serviceFault: serve land']);
  expect(phone.recording.open.marks).toEqual([]);
});

test('what is recorded is stored and read back unchanged, even a tap far outside', () => {
  const phone = recorder();
  phone.take(
    phone.mark('hit', 1, 0.3012, -0.031, ASSISTANT),
    phone.mark('hit', 2000, 0.7, 0.9),
    ...phone.doubleTap(4000, 9, -9),
  );
  expect(unpackMatch(storedMatchSchema.parse(packMatch(phone.match)))).toEqual(phone.match);
  expect(recordingSchema.parse(JSON.parse(JSON.stringify(phone.recording)))).toEqual(phone.recording);
});

test('an undo renews the rally, so marks for the undone or the abandoned one are dropped, but a time-out does not', () => {
  const phone = recorder();
  const forUndone = phone.doubleTap(0, 0.3, 0.1, ASSISTANT);
  phone.take(phone.mark('doubleBounce', 1000));
  const forAbandoned = phone.doubleTap(9000, 0.3, 0.1, ASSISTANT);
  phone.setLog(undo(phone.match).log);
  phone.take(...forUndone, ...forAbandoned);
  expect([phone.match.log, phone.recording.open.marks]).toEqual([[], []]);

  phone.take(phone.mark('hit', 20_000, 0.3, 0.1));
  phone.setLog([{ kind: 'timeout', team: 0, at: 1 }]);
  expect(phone.recording.open.marks).toHaveLength(1);
});

test('a shot can be taken back, by an assistant only if it is its own', () => {
  const phone = recorder();
  const [own, recorders] = [phone.mark('hit', 0, 0.3, 0.1, ASSISTANT), phone.mark('hit', 2000, 0.7, 0.9)];
  const takeBack = ({ mark }) =>
    phone.mark('takeBack', 3000, undefined, undefined, { ...ASSISTANT, takesBack: mark.id });
  phone.take(own, recorders, takeBack(own), takeBack(recorders), phone.mark('doubleBounce', 4000));
  expect(phone.rallies()).toEqual(['0 doubleBounce: serve hit']);
});

test('one tap gives the last hit to the partner, and another gives it back', () => {
  const phone = recorder();
  phone.take(phone.mark('hit', 0, 0.3, 0.1), phone.mark('hit', 1, 0.7, 0.9));
  const swapped = swapHitter(phone.match, phone.recording);
  expect(swapped.open.marks[1].player).toBe(1);
  expect(swapHitter(phone.match, swapped).open.marks[1].player).toBe(0);
});

test('an awarded rally has no shots, and none is scored between games', () => {
  const phone = recorder([], { ...DOUBLES, bestOf: 3 });
  for (let tap = 0; tap < 12; tap++) phone.take(phone.mark('award', tap, undefined, undefined, { team: 0 }));
  expect(phone.rallies()).toEqual(Array(11).fill('0 tap: '));
});

test("however two phones' marks interleave or repeat, a rally that both end is scored once with every shot", () => {
  const anyTurns = fc.array(fc.boolean(), { minLength: 12, maxLength: 12 });
  fc.assert(
    fc.property(anyTurns, fc.integer({ min: -600, max: 600 }), (turns, lag) => {
      const phone = recorder();
      const fromRecorder = [phone.mark('hit', 4000, 0.7, 0.9), ...phone.doubleTap(6000, 0.4, -0.05)];
      const fromAssistant = [
        phone.mark('bounce', 1000, 0.3, 0.2, ASSISTANT),
        phone.mark('hit', 2000, 0.3, 0, ASSISTANT),
        ...phone.doubleTap(6000 + lag, 0.6, -0.08, ASSISTANT),
      ];
      // The third shot is tapped seconds before the landing, so the recorder has it by then.
      phone.take(fromRecorder.shift());
      let sent = 0;
      for (const isRecorders of turns)
        phone.take(...(isRecorders ? fromRecorder.splice(0, 1) : fromAssistant.slice(0, ++sent)));
      phone.take(...fromRecorder, ...fromAssistant);
      expect(phone.rallies()).toEqual(['1 out: serve bounce hit hit land']);
      expect(phone.recording.open.marks).toEqual([]);
    }),
    { seed: 7, numRuns: 300 },
  );
});

test("the slower phone's ending does not end the next rally, though a later one does", () => {
  const phone = recorder();
  phone.take(...phone.doubleTap(0, 0.3, 0.1));
  phone.take(...phone.doubleTap(900, 0.3, 0.1, ASSISTANT));
  expect(phone.rallies()).toEqual(['0 winner: serve land']);
  phone.take(...phone.doubleTap(8000, 0.3, 0.1, ASSISTANT));
  expect(phone.rallies()).toEqual(['0 winner: serve land', '1 serviceFault: serve land']);
});

test('late marks add shots to their rally and never change who won it', () => {
  const phone = recorder();
  const late = [phone.mark('hit', 1000, 0.3, 0.1, ASSISTANT), phone.mark('hit', 60_000, 0.3, 0.1, ASSISTANT)];
  phone.take(phone.mark('doubleBounce', 3000));
  phone.take(phone.mark('doubleBounce', 20_000), ...late, ...late);
  expect(phone.rallies()).toEqual(['0 doubleBounce: serve hit', '0 doubleBounce: serve']);
});

test('a rally refuses shots past its limit and can still end', () => {
  const phone = recorder();
  for (let hit = 0; hit < 210; hit++) phone.take(phone.mark('hit', hit, 0.3, hit % 2 ? 0.9 : 0.1));
  expect(phone.limit).toBe('shotsPerRally');
  phone.take(...phone.doubleTap(500, 0.3, 0.1));
  expect(phone.match.log[0]).toMatchObject({
    winnerTeam: 0,
    endReason: 'winner',
    shots: { length: LIMITS.shotsPerRally },
  });
});

test('near the size limit shots are refused, and the match is scored to its last event within it', () => {
  const shots = Array(200).fill({ player: 0, kind: 'hit', x: 0.5, y: 0.5, source: 'recorder' });
  const even = (count, fields) =>
    Array.from({ length: count }, (_, index) => ({ kind: 'rally', winnerTeam: index % 2, ...fields }));
  const phone = recorder(even(260, { endReason: 'winner', shots }), { ...DOUBLES, scoring: 'rally' });
  for (let rally = 0; rally < 40 && !phone.limit; rally++) {
    for (let hit = 0; hit < 100; hit++) phone.take(phone.mark('hit', hit, 0.3, hit % 2 ? 0.9 : 0.1));
    phone.take(phone.mark('award', 200, undefined, undefined, { team: rally % 2 }));
  }
  expect(phone.limit).toBe('bytesPerMatch');
  expect(phone.match.log.at(-1).shots).toBeUndefined();

  const bare = even(LIMITS.eventsPerMatch - phone.match.log.length, { endReason: 'kitchenFault' });
  phone.setLog([
    ...phone.match.log,
    ...bare.map((event, index) => ({
      ...event,
      winnerTeam: (phone.match.log.length + index) % 2,
      at: index * 86_400_000,
    })),
  ]);
  expect(JSON.stringify(packMatch(phone.match)).length).toBeLessThan(LIMITS.bytesPerMatch);
  phone.take(phone.mark('doubleBounce', 0));
  expect(phone.limit).toBe('eventsPerMatch');
});
