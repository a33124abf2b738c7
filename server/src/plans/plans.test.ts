import { randomUUID } from 'node:crypto';
import { eq, isNull } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { PLAN_LIMITS, planSchema } from '@pickleball/core/plans/schema';
import { useTestServer } from '../../testing/useTestServer';
import { block } from '../moderation/blocks';
import { sweepNews } from '../notifications/inbox';
import { makePartners } from '../partners/testing/partners';
import { addTestVenue } from '../venues/testing/venues';
import { sweepLeftPlans } from './leftPlans';
import { plans } from './tables';
import { createPlan, planFields } from './testing/plans';

const server = useTestServer();
const DAY_MS = 86_400_000;

const members = (...names) => Promise.all(names.map((name) => server.signIn(name)));
const answers = (plan) => plan.people.map(({ displayName, status }) => `${displayName} ${status}`);
const inbox = async (member) => (await member.get('/api/notifications')).body;
const unseen = async (member) => (await member.get('/api/notifications?show=unseen')).body;
const refusal = ({ status, body }) => `${status} ${body.code}`;

test('everyone answers for themselves, the owner too, and only the owner edits or cancels', async () => {
  const [owner, ana, bo] = await members('Zoe', 'Ana', 'Bo');
  const plan = await createPlan(owner, [bo, ana]);
  const url = `/api/plans/${plan.id}`;
  expect(answers(planSchema.parse(plan))).toEqual(['Zoe invited', 'Ana invited', 'Bo invited']);

  await ana.put(`${url}/answer`, { status: 'attending', userId: bo.id });
  await owner.put(`${url}/answer`, { status: 'maybe' });
  expect(answers((await bo.get(url)).body)).toEqual(['Zoe maybe', 'Ana attending', 'Bo invited']);
  expect(refusal(await ana.put(url, planFields()))).toBe('403 forbidden');
  expect(refusal(await ana.post(`${url}/cancel`))).toBe('403 forbidden');

  await owner.post(`${url}/cancel`);
  expect((await owner.post(`${url}/cancel`)).status).toBe(200);
  expect((await ana.get('/api/plans')).body).toMatchObject([{ id: plan.id, cancelled: true }]);
  expect(refusal(await bo.put(`${url}/answer`, { status: 'attending' }))).toBe('409 plan_cancelled');
  expect(refusal(await owner.put(url, planFields()))).toBe('409 plan_cancelled');
});

test('an edit keeps the answers, and whoever is taken off loses the plan', async () => {
  const [owner, ana, bo, cy] = await members('Zoe', 'Ana', 'Bo', 'Cy');
  const url = `/api/plans/${(await createPlan(owner, [ana, bo])).id}`;
  for (const member of [owner, ana]) await member.put(`${url}/answer`, { status: 'attending' });
  await owner.delete(`/api/partners/${ana.id}`);
  await makePartners(owner, cy);
  const venue = await addTestVenue(server.db, { name: 'East gym', address: '1 Main St' });

  const inviteeIds = [ana.id, cy.id.toUpperCase(), cy.id, owner.id];
  const { body } = await owner.put(url, planFields({ title: 'Moved', venueId: venue.id, inviteeIds }));
  expect(body).toMatchObject({
    title: 'Moved',
    revision: 1,
    venue: { name: 'East gym', address: '1 Main St' },
  });
  expect(answers(body)).toEqual(['Zoe attending', 'Ana attending', 'Cy invited']);
  expect((await bo.get(url)).status).toBe(404);
  expect([(await bo.get('/api/plans')).body, await inbox(bo)]).toEqual([[], []]);
});

test('whoever has answered learns that the time or place changed, until they answer again', async () => {
  const [owner, ana, bo] = await members('Zoe', 'Ana', 'Bo');
  const plan = await createPlan(owner, [ana, bo]);
  const url = `/api/plans/${plan.id}`;
  const flags = () =>
    Promise.all([owner, ana, bo].map(async (one) => (await one.get(url)).body.changedSinceAnswer));
  let fields = { ...plan, inviteeIds: [ana.id, bo.id] };
  const venue = await addTestVenue(server.db);
  for (const [edit, isNews] of [
    [{ endsAt: plan.endsAt + 1 }, true],
    [{ startsAt: plan.startsAt + 1 }, true],
    [{ placeText: 'Park' }, true],
    [{ placeText: '', venueId: venue.id }, true],
    [{ title: 'Renamed', note: 'Bring balls' }, false],
  ]) {
    for (const member of [owner, ana]) await member.put(`${url}/answer`, { status: 'attending' });
    fields = { ...fields, ...edit };
    expect((await owner.put(url, fields)).status).toBe(200);
    expect(await flags()).toEqual([false, isNews, false]);
  }
});

test('a refused plan names its cause and leaves nothing behind', async () => {
  const [owner, stranger] = await members('Zoe', 'Sam');
  const venue = await addTestVenue(server.db);
  const save = async (fields) => {
    const { status, body } = await owner.put(`/api/plans/${randomUUID()}`, planFields(fields));
    return `${status} ${body.code} ${body.message}`;
  };
  expect(await save({ startsAt: 2000, endsAt: 1000 })).toMatch(/^400 .*endsAt: must be after the start/);
  expect(await save({ startsAt: 2000, endsAt: 2000 })).toMatch(/^400 .*endsAt: must be after the start/);
  expect(await save({ title: ' ' })).toMatch(/^400 .*title: must not be empty/);
  expect(await save({ title: 'a'.repeat(61) })).toMatch(/^400 .*title: must be at most 60/);
  expect(await save({ venueId: venue.id, placeText: 'Park' })).toMatch(/^400 .*placeText/);
  expect(await save({ venueId: randomUUID() })).toMatch(/^400 no_such_venue/);
  expect(await save({ inviteeIds: [stranger.id] })).toMatch(/^400 not_a_partner/);
  expect(await save({ inviteeIds: [randomUUID()] })).toMatch(/^400 not_a_partner/);
  expect((await owner.get('/api/plans')).body).toEqual([]);
});

test('times and text come back as they were sent', async () => {
  const fields = {
    title: '🏓'.repeat(60),
    startsAt: Date.parse('2031-11-02T01:30:00-04:00'),
    endsAt: Date.parse('2031-11-02T01:15:00-05:00'),
    placeText: '<b>สนาม</b>; 体育館',
    note: 'Bring balls\nGate: 12%',
  };
  expect(await createPlan(await server.signIn(), [], fields)).toMatchObject(fields);
});

test('the list holds every upcoming plan and the latest past ones', async () => {
  const owner = await server.signIn();
  const days = [2, 1, ...Array.from({ length: PLAN_LIMITS.pastListed + 1 }, (_, day) => -day - 1)];
  for (const day of days)
    await createPlan(owner, [], { title: String(day), startsAt: Date.now() + day * DAY_MS });
  const listed = (await owner.get('/api/plans')).body.map(({ title }) => Number(title));
  expect(listed).toEqual([1, 2, ...days.slice(2, -1)]);
});

test('at the limit of upcoming plans, one can be edited but none added', async () => {
  const owner = await server.signIn();
  const { id, startsAt, endsAt } = await createPlan(owner);
  const row = { ownerId: owner.id, title: 'Weekly', placeText: '', note: '' };
  const times = { startsAt: new Date(startsAt), endsAt: new Date(endsAt) };
  await server.db.insert(plans).values(
    Array.from({ length: PLAN_LIMITS.upcomingPerOwner - 1 }, () => ({
      ...row,
      ...times,
      id: randomUUID(),
    })),
  );
  expect((await owner.put(`/api/plans/${id}`, planFields())).status).toBe(200);
  expect(refusal(await owner.put(`/api/plans/${randomUUID()}`, planFields()))).toBe('409 too_many_plans');
});

test('an invitation waits once, through retries and edits, until its invitee dismisses it', async () => {
  const [owner, ana] = await members('Zoe', 'Ana');
  await makePartners(owner, ana);
  const [planId, fields] = [randomUUID(), planFields({ inviteeIds: [ana.id] })];
  const save = () => owner.put(`/api/plans/${planId}`, fields);
  expect((await Promise.all([save(), save(), save()])).map(({ status }) => status)).toEqual([200, 200, 200]);
  const waiting = await inbox(ana);
  expect(waiting).toMatchObject([
    { planId, title: fields.title, startsAt: fields.startsAt, fromName: 'Zoe' },
  ]);
  expect(await inbox(owner)).toEqual([]);

  await owner.delete(`/api/notifications/${waiting[0].id}`);
  expect(await inbox(ana)).toEqual(waiting);
  await ana.delete(`/api/notifications/${waiting[0].id}`);
  await save();
  expect(await inbox(ana)).toEqual([]);
});

test('a plan that was answered, was cancelled or has ended is no longer an invitation', async () => {
  const [owner, ana] = await members('Zoe', 'Ana');
  const answered = await createPlan(owner, [ana]);
  const cancelled = await createPlan(owner, [], { inviteeIds: [ana.id] });
  await createPlan(owner, [], { inviteeIds: [ana.id], startsAt: Date.now() - DAY_MS });
  expect(await inbox(ana)).toHaveLength(2);
  await ana.put(`/api/plans/${answered.id}/answer`, { status: 'declined' });
  await owner.post(`/api/plans/${cancelled.id}/cancel`);
  expect(await inbox(ana)).toEqual([]);
});

test('someone whom the owner blocks no longer sees where they will be', async () => {
  const [owner, ana, bo] = await members('Zoe', 'Ana', 'Bo');
  const url = `/api/plans/${(await createPlan(owner, [ana, bo])).id}`;
  await block(server.db, owner.id, ana.id);
  expect((await ana.get(url)).status).toBe(404);
  expect([(await ana.get('/api/plans')).body, await inbox(ana)]).toEqual([[], []]);
  expect(answers((await bo.get(url)).body)).toEqual(['Zoe invited', 'Bo invited']);
});

test('blocking its owner hides a plan and its invitation', async () => {
  const [owner, ana] = await members('Zoe', 'Ana');
  const { id } = await createPlan(owner, [ana]);
  await block(server.db, ana.id, owner.id);
  expect((await ana.get(`/api/plans/${id}`)).status).toBe(404);
  expect([(await ana.get('/api/plans')).body, await inbox(ana)]).toEqual([[], []]);
});

test('a deleted invitee leaves the plan', async () => {
  const [owner, ana, bo] = await members('Zoe', 'Ana', 'Bo');
  const url = `/api/plans/${(await createPlan(owner, [ana, bo])).id}`;
  await ana.delete('/api/me');
  expect(answers((await bo.get(url)).body)).toEqual(['Zoe invited', 'Bo invited']);
});

test('a deleted organiser leaves invitees a cancelled plan until a week after it, and nothing more', async () => {
  const [owner, ana, blocked] = await members('Zoe', 'Ana', 'Bo');
  const { id } = await createPlan(owner, [ana, blocked], { note: 'Call me on 555 0100' });
  await createPlan(owner, [], { title: 'Alone' });
  await createPlan(owner, [], { inviteeIds: [ana.id], startsAt: Date.now() - DAY_MS });
  await block(server.db, owner.id, blocked.id);
  expect((await owner.delete('/api/me')).status).toBe(204);

  const left = planSchema.array().parse((await ana.get('/api/plans')).body);
  expect(left).toMatchObject([{ id, cancelled: true, ownerId: null, note: '', people: [{ id: ana.id }] }]);
  expect(await unseen(ana)).toMatchObject([{ kind: 'plan_cancelled', planId: id, fromName: null }]);
  expect([(await blocked.get('/api/plans')).body, await unseen(blocked)]).toEqual([[], []]);

  for (const [daysAgo, kept] of [
    [6, 1],
    [8, 0],
  ]) {
    const times = { startsAt: new Date(0), endsAt: new Date(Date.now() - daysAgo * DAY_MS) };
    await server.db.update(plans).set(times).where(eq(plans.id, id));
    await sweepLeftPlans(server.db);
    expect(await server.db.$count(plans, isNull(plans.ownerId))).toBe(kept);
  }
});

test('a move, a removal and a cancellation are each news once, until they are seen', async () => {
  const [owner, ana, bo] = await members('Zoe', 'Ana', 'Bo');
  const plan = await createPlan(owner, [ana, bo]);
  const url = `/api/plans/${plan.id}`;
  const [invitation] = await inbox(ana);
  await ana.delete(`/api/notifications/${invitation.id}`);
  await owner.put(url, { ...plan, note: 'Bring balls', inviteeIds: [ana.id, bo.id] });
  expect(await unseen(ana)).toEqual([{ ...invitation, announced: true }]);

  const startsAt = plan.startsAt + DAY_MS;
  await owner.put(url, planFields({ startsAt, inviteeIds: [ana.id, bo.id] }));
  await ana.post('/api/notifications/seen', { ids: [invitation.id] });
  expect(await unseen(ana)).toMatchObject([{ kind: 'plan_moved', startsAt, announced: false }]);
  expect(await unseen(bo)).toMatchObject([{ kind: 'plan_invited', startsAt }]);

  await owner.put(url, planFields({ title: 'Without Bo', inviteeIds: [ana.id] }));
  await owner.post(`${url}/cancel`);
  expect(await unseen(bo)).toMatchObject([{ kind: 'plan_removed', title: plan.title, startsAt }]);
  const ids = (await unseen(ana)).map(({ id }) => id);
  await bo.post('/api/notifications/seen', { ids });
  expect(await unseen(ana)).toMatchObject([{ kind: 'plan_cancelled', fromName: 'Zoe' }]);
  await ana.post('/api/notifications/seen', { ids });
  await owner.post(`${url}/cancel`);
  expect([await unseen(ana), await unseen(owner)]).toEqual([[], []]);
});

test.each([
  ['plan_cancelled', (owner, url) => owner.post(`${url}/cancel`)],
  ['plan_removed', (owner, url, fields) => owner.put(url, { ...fields, inviteeIds: [] })],
  ['plan_moved', (owner, url, fields) => owner.put(url, { ...fields, placeText: 'West gym' })],
])('%s is news until the time that its reader last heard of', async (kind, change) => {
  const [owner, ana, bo] = await members('Zoe', 'Ana', 'Bo');
  const url = `/api/plans/${(await createPlan(owner, [ana, bo])).id}`;
  await ana.put(`${url}/answer`, { status: 'attending' });
  const yesterday = planFields({ startsAt: Date.now() - DAY_MS, inviteeIds: [ana.id, bo.id] });
  await owner.put(url, yesterday);
  expect(await unseen(bo)).toEqual([]);
  await change(owner, url, yesterday);
  await sweepNews(server.db);
  expect(await unseen(ana)).toMatchObject([{ kind }]);
});

test('a plan moved into the past is news until its old time', async () => {
  const [owner, ana] = await members('Zoe', 'Ana');
  const url = `/api/plans/${(await createPlan(owner, [ana])).id}`;
  await ana.put(`${url}/answer`, { status: 'attending' });
  await owner.put(url, planFields({ startsAt: Date.now() - DAY_MS, inviteeIds: [ana.id] }));
  await sweepNews(server.db);
  expect(await unseen(ana)).toMatchObject([{ kind: 'plan_moved' }]);
});

test('an answer to the old time is refused, and the organiser sees who confirmed the new one', async () => {
  const [owner, ana, bo] = await members('Zoe', 'Ana', 'Bo');
  const plan = await createPlan(owner, [ana, bo]);
  const url = `/api/plans/${plan.id}`;
  const fields = { ...plan, inviteeIds: [ana.id, bo.id] };
  const attend = (member, seenRevision) => member.put(`${url}/answer`, { status: 'attending', seenRevision });
  await owner.put(url, { ...fields, title: 'Only renamed' });
  for (const member of [ana, bo]) expect((await attend(member, 0)).status).toBe(200);

  await owner.put(url, { ...fields, startsAt: plan.startsAt + 1 });
  expect(refusal(await attend(ana, 1))).toBe('409 plan_moved');
  await attend(bo, 2);
  const { people } = (await owner.get(url)).body;
  expect(people.map(({ changedSinceAnswer }) => changedSinceAnswer)).toEqual([false, true, false]);
});

test('of two quick answers the second stands, whichever arrives first', async () => {
  const owner = await server.signIn('Zoe');
  const taps = [
    { status: 'attending', answerRevision: 1 },
    { status: 'declined', answerRevision: 2 },
  ];
  for (const arrivals of [taps, taps.toReversed()]) {
    const url = `/api/plans/${(await createPlan(owner)).id}`;
    for (const answer of arrivals) await owner.put(`${url}/answer`, answer);
    expect(answers((await owner.get(url)).body)).toEqual(['Zoe declined']);
  }
});

test('an edit of an older revision is refused whole, and a repeated one changes nothing', async () => {
  const [owner, ana] = await members('Zoe', 'Ana');
  await makePartners(owner, ana);
  const plan = await createPlan(owner);
  const save = (edit) => owner.put(`/api/plans/${plan.id}`, { ...plan, seenRevision: 0, ...edit });
  const { body } = await save({ inviteeIds: [ana.id] });
  expect(refusal(await save({ note: 'From the other phone' }))).toBe('409 plan_changed');
  expect((await save({ inviteeIds: [ana.id] })).body).toEqual(body);
  expect(body).toMatchObject({ revision: 1, note: '', people: [{ id: owner.id }, { id: ana.id }] });
});
