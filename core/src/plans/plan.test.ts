import { expect, test } from 'vitest';
import { calendarEventOf, googleCalendarUrl } from './calendarEvent';
import { attendingRoster, newerCopy, splitByTime } from './plan';
import { planSchema } from './schema';

test("a stored plan's people open whole or in their released form, and never damaged", () => {
  const read = (person) => planSchema.shape.people.safeParse([person]).data?.[0];
  const released = { id: crypto.randomUUID(), displayName: 'Ana', avatarUrl: null, status: 'maybe' };
  const whole = { ...released, changedSinceAnswer: false };
  expect([read(whole), read(released), read(null)]).toEqual([whole, whole, undefined]);
  for (const field of Object.keys(whole)) expect(read({ ...whole, [field]: 7 })).toBeUndefined();
});

test('the roster is those attending, with namesakes as two players', () => {
  const people = ['invited', 'attending', 'maybe', 'attending', 'declined'].map((status, id) => ({
    id: String(id),
    displayName: 'Ken',
    status,
  }));
  expect(attendingRoster({ people })).toEqual([
    { id: '1', userId: '1', name: 'Ken', active: true },
    { id: '3', userId: '3', name: 'Ken', active: true },
  ]);
});

test('a plan under way is still upcoming', () => {
  const [first, ended, underWay, next] = [0, 10, 15, 30].map((at) => ({ startsAt: at, endsAt: at + 10 }));
  expect(splitByTime([next, first, underWay, ended], 20)).toEqual({
    upcoming: [underWay, next],
    past: [ended, first],
  });
});

test('a copy that was overtaken on its way does not replace the one held', () => {
  const older = { revision: 1, answerRevision: 1, cancelled: false };
  for (const change of [{ revision: 2 }, { answerRevision: 2 }, { cancelled: true }]) {
    const newer = { ...older, ...change };
    expect([newerCopy(newer, older), newerCopy(older, newer)]).toEqual([newer, newer]);
  }
  expect(newerCopy({ ...older }, older)).toBe(older);
});

test('the Google Calendar link holds UTC times and keeps text as text', () => {
  const event = calendarEventOf({
    title: 'A&B=1 #2 + 練習',
    startsAt: Date.parse('2031-03-09T01:30:00-05:00'),
    endsAt: Date.parse('2031-03-09T03:30:00-04:00'),
    venue: { name: 'East gym', address: '1 Main St' },
    note: '<a href="x">50% & up</a>',
  });
  expect(Object.fromEntries(new URL(googleCalendarUrl(event)).searchParams)).toEqual({
    action: 'TEMPLATE',
    text: 'A&B=1 #2 + 練習',
    dates: '20310309T063000Z/20310309T073000Z',
    location: 'East gym, 1 Main St',
    details: '&lt;a href="x"&gt;50% &amp; up&lt;/a&gt;',
  });
});
