import { expect, test } from 'vitest';
import { acceptedMarks, marksShown, newLink, recorderTime, reportOf, withUpdate } from './link';

const board = (rallyId, marks = []) => ({ rallyId, marks });
const hit = (id, y = 0.1, ts = 0) => ({ id, kind: 'hit', x: 0.5, y, ts, source: 'assistant', side: 1 });

/** An exchange that starts at the recorder's `time`, with the assistant's clock `skew` ahead. */
function exchange(link, { time = 1e6, skew = 0, out = 10, back = 10, savedIds = [], shown = board('r1') }) {
  const reply = { side: 1, reportSentAt: time + skew, heardAt: time + out, savedIds };
  return withUpdate(link, { sentAt: time + out + 50, board: shown, reply }, time + out + 50 + back + skew);
}

test.each([300_000, -300_000])('a clock %i ms off is corrected by the quickest exchange', (skew) => {
  const link = [{ out: 900 }, {}, { back: 2000 }].reduce(
    (each, delays) => exchange(each, { skew, ...delays }),
    newLink('K7OI2Z', 1),
  );
  expect(recorderTime(link, 2e6 + skew)).toBe(2e6);
});

test('there is no board before the clocks are compared, and an overtaken one is ignored', () => {
  const fresh = newLink('K7OI2Z', 1);
  expect(withUpdate(fresh, { sentAt: 1, board: board('r0') }, 1).board).toBeUndefined();
  const link = exchange(fresh, {});
  expect(withUpdate(link, { sentAt: 999_999, board: board('r0') }, 1).board.rallyId).toBe('r1');
  expect(exchange(link, { time: 5e5, shown: board('clock set back') }).board.rallyId).toBe('clock set back');
});

test('a mark is shown once and sent again until the recorder has saved it', () => {
  const outbox = ['a', 'b'].map((id) => ({ rallyId: 'r1', mark: hit(id) }));
  const link = exchange({ ...newLink('K7OI2Z', 1), outbox }, { shown: board('r1', [hit('a')]) });
  expect(marksShown(link).map(({ id }) => id)).toEqual(['a', 'b']);
  expect(reportOf(link, 0).marks).toEqual(outbox);
  const moved = exchange(link, { savedIds: ['a'], shown: board('r2') });
  expect([marksShown(moved), reportOf(moved, 0).marks]).toEqual([[], [outbox[1]]]);
});

test("the recorder takes only marks on the sender's side or the net, and none from the future", () => {
  const marks = [hit('own', 0.1, 9e9), hit('net', 0.51), hit('across', 0.6)].map((mark) => ({
    rallyId: 'r1',
    mark,
  }));
  expect(acceptedMarks({ marks }, 1, 500).map(({ mark }) => [mark.id, mark.ts])).toEqual([
    ['own', 500],
    ['net', 0],
  ]);
});
