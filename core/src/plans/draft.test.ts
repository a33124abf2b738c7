import { expect, onTestFinished, test, vi } from 'vitest';
import { changeDraft, draftOf, isDraftChanged, planAgain, rebaseDraft, setsPastStart } from './draft';

const plan = {
  ownerId: 'zoe',
  title: 'Drills',
  startsAt: Date.parse('2031-03-04T18:00:00-05:00'),
  endsAt: Date.parse('2031-03-04T19:30:00-05:00'),
  venue: null,
  placeText: 'Park',
  note: '',
  people: [{ id: 'zoe' }, { id: 'ana' }, { id: 'bo' }],
};
const base = draftOf(plan);

test('planning again keeps the hour across daylight saving, and skips weeks that have passed', () => {
  vi.stubEnv('TZ', 'America/New_York');
  onTestFinished(() => void vi.unstubAllEnvs());
  expect(planAgain(plan, 0)).toEqual({
    ...base,
    inviteeIds: ['ana', 'bo'],
    startsAt: Date.parse('2031-03-11T18:00:00-04:00'),
    endsAt: Date.parse('2031-03-11T19:30:00-04:00'),
  });
  expect(planAgain(plan, Date.parse('2031-03-20')).startsAt).toBe(Date.parse('2031-03-25T18:00:00-04:00'));
});

test('the end follows the start, also through a half-typed time', () => {
  const steps = [{ endsAt: plan.startsAt + 500 }, { startsAt: 'incomplete' }, { startsAt: 1000 }];
  expect(steps.reduce(changeDraft, base)).toMatchObject({ startsAt: 1000, endsAt: 1500 });
});

test("a draft takes in another device's edit, and keeps its own", () => {
  const mine = changeDraft(base, { note: 'Balls', placeText: 'Hall', inviteeIds: ['ana', 'di'] });
  const theirs = changeDraft(base, {
    startsAt: 0,
    venue: { id: 'gym' },
    placeText: '',
    inviteeIds: ['bo', 'cy'],
  });
  expect(rebaseDraft(base, mine, theirs)).toEqual({
    ...theirs,
    note: 'Balls',
    venue: null,
    placeText: 'Hall',
    inviteeIds: ['cy', 'di'],
  });
  expect(rebaseDraft(base, base, theirs)).toEqual(theirs);
});

test('the order of invitees is no change', () => {
  const isChanged = (inviteeIds) => isDraftChanged(base, { ...base, inviteeIds });
  expect([['bo', 'ana'], ['bo'], ['bo', 'cy']].map(isChanged)).toEqual([false, true, true]);
});

test('a past start is questioned when it is set, and not at each later edit', () => {
  expect(setsPastStart(plan, undefined, plan.endsAt)).toBe(true);
  expect(setsPastStart(plan, undefined, plan.startsAt - 1)).toBe(false);
  expect(setsPastStart(plan, plan, plan.endsAt)).toBe(false);
});
