import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import type { Venue } from '@pickleball/core/venues/schema';
import { expectOk, type TestMember } from '../../testing/client';
import { useTestServer } from '../../testing/useTestServer';
import { createPlan } from '../plans/testing/plans';
import { importVenues } from '../venues/importVenues';
import { addTestVenue } from '../venues/testing/venues';

const server = useTestServer();
let ana: TestMember;
let ben: TestMember;
let moderator: TestMember;
let twin: Venue;
let kept: Venue;

beforeEach(async () => {
  [ana, ben, moderator] = await Promise.all([server.signIn(), server.signIn(), server.signInModerator()]);
  [twin, kept] = [await addTestVenue(server.db), await addTestVenue(server.db)];
  return () => Promise.all([ana, ben].map((member) => member.delete('/api/me')));
});

const read = async (path: string, member = ana) => expectOk(await member.get(path));
const reported = async () => (await read('/api/moderation/reports', moderator)).items;
const report = (member: TestMember, { id }: { id: string }, reason: string, note?: string) =>
  member.post('/api/reports', { target: { kind: 'venue', id }, reason, note });
const merge = ({ id }: Venue, into: Venue) =>
  moderator.post(`/api/moderation/venues/${id}/merge`, { keptId: into.id });
const photoStatus = async ({ photoKeys }: { photoKeys: string[] }) =>
  (await ana.get(`/media/${photoKeys[0]}`)).status;

async function review(member: TestMember, { id }: Venue, rating: number) {
  const fields = { rating, text: randomUUID(), photoKeys: [await member.uploadPhoto()] };
  return { ...fields, ...expectOk(await member.put(`/api/venues/${id}/review`, fields)) };
}

async function expectImportToSkip({ id: _id, ...row }: Venue) {
  expect(await importVenues(server.db, [row])).toEqual({
    added: 0,
    updates: [],
    settled: [row],
    unknown: [],
  });
}

test('reports about a venue reach moderators with their notes, until dismissed', async () => {
  expectOk(await report(ana, twin, 'wrong', 'It has six courts'));
  expectOk(await report(ben, twin, 'closed'));
  expect((await report(ben, twin, 'spam')).status).toBe(400);
  expect((await report(ben, { id: randomUUID() }, 'closed')).status).toBe(404);
  expect(await reported()).toEqual([
    { ...twin, kind: 'venue', reportCount: 2, reasons: ['closed', 'wrong'], notes: ['It has six courts'] },
  ]);
  expectOk(await moderator.delete(`/api/moderation/reports/venue/${twin.id}`));
  expect(await reported()).toEqual([]);
});

test('an edit reaches search and pins, answers the reports of wrong details and outlasts an import', async () => {
  await review(ana, twin, 4);
  await report(ana, twin, 'wrong');
  await report(ben, twin, 'closed');
  const edited = { ...twin, name: 'Lakeside Dome', lat: -40, lng: -70, indoor: true, courtsCount: 6 };
  const path = `/api/moderation/venues/${twin.id}`;
  expect((await moderator.put(path, kept)).body.code).toBe('venue_exists');
  expectOk(await moderator.put(path, edited));

  for (const row of [twin, { ...edited, courtsCount: 2 }]) await expectImportToSkip(row);
  expect((await read('/api/venues?q=lakeside')).venues).toEqual([edited]);
  expect(await read('/api/venues/pins?zoom=5&south=-45&north=-35&west=-75&east=-65')).toMatchObject([
    { venue: edited },
  ]);
  expect((await read(`/api/venues/${twin.id}`)).reviewCount).toBe(1);
  expect(await reported()).toMatchObject([{ reasons: ['closed'] }]);
});

test('a merge moves reviews with their photos and reports, favorites and plans', async () => {
  const written = await review(ana, twin, 4);
  await ben.post('/api/reports', { target: { kind: 'review', id: written.id }, reason: 'spam' });
  await report(ana, twin, 'closed');
  for (const venue of [twin, kept]) {
    await report(ben, venue, 'duplicate');
    await ben.put(`/api/favorites/${venue.id}`);
  }
  await ana.put(`/api/favorites/${twin.id}`);
  const plan = await createPlan(ana, [], { venueId: twin.id });
  for (const answer of await Promise.all([merge(twin, kept), merge(twin, kept)])) expectOk(answer);

  await expectImportToSkip(twin);
  expect((await read(`/api/venues/${kept.id}/reviews`)).reviews).toMatchObject([written]);
  expect(expectOk(await ana.put(`/api/venues/${kept.id}/review`, written)).id).toBe(written.id);
  expect(await photoStatus(written)).toBe(200);
  for (const member of [ana, ben]) expect(await read('/api/favorites', member)).toEqual([kept]);
  expect(await read(`/api/plans/${plan.id}`)).toMatchObject({ venue: { id: kept.id }, movedRevision: 0 });
  expect(await reported()).toMatchObject([{ id: written.id }, { id: kept.id, reasons: ['closed'] }]);
});

test('whoever reviewed both twins keeps both reviews, is rated once and edits the newer', async () => {
  const [older, newer] = [await review(ana, kept, 1), await review(ana, twin, 5)];
  expectOk(await merge(twin, kept));
  const path = `/api/venues/${kept.id}`;
  expect(await read(path)).toMatchObject({
    reviewCount: 2,
    averageRating: 5,
    ownReview: { text: newer.text },
  });

  expectOk(await ana.put(`${path}/review`, { rating: 3 }));
  expect((await read(`${path}/reviews`)).reviews).toMatchObject([{ id: newer.id, rating: 3 }, older]);
  expect([await photoStatus(older), await photoStatus(newer)]).toEqual([200, 404]);
  await ana.delete(`${path}/review`);
  expect([(await read(path)).reviewCount, await photoStatus(older)]).toEqual([0, 404]);
});

test('a hidden review stays hidden through a merge, and supersedes no visible one', async () => {
  const [visible, hidden] = [await review(ana, kept, 4), await review(ana, twin, 1)];
  await moderator.put(`/api/moderation/content/review/${hidden.id}`, { hidden: true });
  expectOk(await merge(twin, kept));
  expect(await read(`/api/venues/${kept.id}`)).toMatchObject({
    reviewCount: 1,
    ownReview: { text: visible.text },
  });
  expect(await photoStatus(hidden)).toBe(404);
});

test('whoever has the newer of two merged reviews hidden can still delete the public one', async () => {
  const [, newer] = [await review(ana, kept, 4), await review(ana, twin, 1)];
  expectOk(await merge(twin, kept));
  await moderator.put(`/api/moderation/content/review/${newer.id}`, { hidden: true });
  const path = `/api/venues/${kept.id}`;
  expect(await read(path)).toMatchObject({ reviewCount: 1, ownReview: 'hidden', canDeleteReview: true });
  expectOk(await ana.delete(`${path}/review`));
  expect(await read(path)).toMatchObject({ reviewCount: 0, ownReview: 'hidden', canDeleteReview: false });
});

test("a merged venue's id serves members through further merges, but takes no moderator's decision", async () => {
  const last = await addTestVenue(server.db);
  expectOk(await merge(twin, kept));
  expectOk(await merge(kept, last));
  const written = await review(ana, twin, 2);
  await ana.put(`/api/favorites/${twin.id}`);
  await report(ana, twin, 'wrong');

  expect((await merge(last, last)).status).toBe(400);
  expect((await merge(last, twin)).status).toBe(404);
  expect((await moderator.delete(`/api/moderation/venues/${twin.id}`)).status).toBe(404);
  expect(await read(`/api/venues/${twin.id}`)).toMatchObject({ ...last, reviewCount: 1 });
  expect((await read(`/api/venues/${twin.id}/reviews`)).reviews).toMatchObject([written]);
  expect(await reported()).toMatchObject([last]);
  expect(await read('/api/favorites')).toEqual([last]);
  await ana.delete(`/api/favorites/${twin.id}`);
  expect(await read('/api/favorites')).toEqual([]);
});

test("a removed venue leaves only its name, as its plans' place", async () => {
  const written = await review(ana, twin, 4);
  await report(ben, twin, 'closed');
  await ana.put(`/api/favorites/${twin.id}`);
  const plan = await createPlan(ana, [ben], { venueId: twin.id });
  expectOk(await moderator.delete(`/api/moderation/venues/${twin.id}`));

  await expectImportToSkip(twin);
  expect([(await ana.get(`/api/venues/${twin.id}`)).status, await photoStatus(written)]).toEqual([404, 404]);
  expect([await read('/api/favorites'), await reported()]).toEqual([[], []]);
  expect(await read(`/api/plans/${plan.id}`, ben)).toMatchObject({ venue: null, placeText: twin.name });
});
