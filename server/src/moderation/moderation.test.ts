import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { MODERATION_PAGE_SIZE, type Target } from '@pickleball/core/moderation/schema';
import { expectOk, type Client, type TestMember } from '../../testing/client';
import { useTestServer } from '../../testing/useTestServer';
import { media } from '../media/tables';
import { partnerIdsOf } from '../partners/queries';
import { makePartners, sendInvite } from '../partners/testing/partners';
import { planFields } from '../plans/testing/plans';
import { removeReplaysOfMatches } from '../replays/queries';
import { publishMatch } from '../replays/testing/publishMatch';
import { seedReplay } from '../replays/testing/seedReplays';
import { venues } from '../venues/tables';
import { addTestVenue } from '../venues/testing/venues';
import { seedReview, seedVenueRequest } from './testing/content';

const server = useTestServer();
let author: TestMember;
let reader: TestMember;
let moderator: TestMember;

beforeEach(async () => {
  [author, reader, moderator] = await Promise.all([
    server.signIn('Author'),
    server.signIn('Reader'),
    server.signInModerator(),
  ]);
  return () => Promise.all([author, reader].map((member) => member.delete('/api/me')));
});

const list = async (name: string) => expectOk(await moderator.get(`/api/moderation/${name}`)).items;
const report = (member: Client, target: Target, reason = 'spam') =>
  member.post('/api/reports', { target, reason });
const setHidden = ({ kind, id }: Target, hidden: boolean) =>
  moderator.put(`/api/moderation/content/${kind}/${id}`, { hidden });
const decide = (id: string, status: string) =>
  moderator.put(`/api/moderation/venue-requests/${id}`, { status });

/** A review with a photo and a replay, with every address that shows either. */
async function postContent() {
  const venue = await addTestVenue(server.db);
  const [text, title, photo] = [randomUUID(), randomUUID(), await author.uploadPhoto()];
  const fields = { rating: 1, text, photoKeys: [photo] };
  const { id } = expectOk(await author.put(`/api/venues/${venue.id}/review`, fields));
  const { slug, matchId } = await seedReplay(server.db, author.id, { title });
  const listings = [`/api/venues/${venue.id}`, `/api/venues/${venue.id}/reviews`, '/api/feed'];
  const pages = [
    `/media/${photo}`,
    `/api/replays/${slug}`,
    `/replay/${slug}`,
    `/api/replays/${slug}/image.png`,
  ];
  const mentions = async (viewer: Client, path: string) => {
    const answer = await viewer.get(path);
    return [text, title, photo, slug].some((trace) => answer.text.includes(trace));
  };
  return {
    review: { kind: 'review', id } as const,
    replay: { kind: 'replay', id: slug } as const,
    venue,
    fields,
    title,
    matchId,
    listedFor: (viewer: Client) => Promise.all(listings.map((path) => mentions(viewer, path))),
    statusesFor: (viewer: Client) => Promise.all(pages.map(async (path) => (await viewer.get(path)).status)),
  };
}

describe('hiding', () => {
  test('takes a review, its photo and a replay off every route until they are restored', async () => {
    const { review, replay, venue, listedFor, statusesFor } = await postContent();
    for (const hidden of [false, true, false]) {
      for (const target of [review, replay]) expectOk(await setHidden(target, hidden));
      for (const viewer of [server.guest, reader, author, moderator]) {
        expect(await listedFor(viewer)).toEqual(Array(3).fill(!hidden));
        expect(await statusesFor(viewer)).toEqual(Array(4).fill(hidden ? 404 : 200));
      }
      expect((await reader.get(`/api/venues/${venue.id}`)).body.reviewCount).toBe(hidden ? 0 : 1);
      expect((await reader.put(`/api/replays/${replay.id}/like`)).status).toBe(hidden ? 404 : 200);
      expect(await list('hidden')).toMatchObject(hidden ? [replay, { ...review, photoKeys: [] }] : []);
    }
  });

  test('cannot be undone by the author', async () => {
    const { review, replay, venue, fields, matchId, listedFor, statusesFor } = await postContent();
    for (const target of [review, replay]) await setHidden(target, true);
    await author.delete(`/api/venues/${venue.id}/review`);
    await author.delete(`/api/matches/${matchId}/replay`);

    expect((await author.put(`/api/venues/${venue.id}/review`, fields)).status).toBe(409);
    expect((await author.patch('/api/me', { avatarKey: fields.photoKeys[0] })).status).toBe(400);
    expect((await author.get(`/api/matches/${matchId}/replay`)).body).toEqual({
      status: 'hidden',
      canUnpublish: false,
    });
    expect(await listedFor(reader)).toEqual([false, false, false]);
    expect(await statusesFor(reader)).toEqual([404, 404, 404, 404]);
  });

  test('restores nothing that its author has deleted, and lets them write a new one', async () => {
    const { review, replay, venue, fields, matchId, listedFor, statusesFor } = await postContent();
    for (const target of [review, replay]) await setHidden(target, true);
    expectOk(await author.delete(`/api/venues/${venue.id}/review`));
    expectOk(await author.delete(`/api/matches/${matchId}/replay`));
    expect(await server.db.$count(media, eq(media.key, fields.photoKeys[0]))).toBe(0);
    expect(await list('hidden')).toMatchObject([{ deleted: true }, { deleted: true, text: '' }]);

    for (const target of [review, replay]) expectOk(await setHidden(target, false));
    expect(await listedFor(reader)).toEqual([false, false, false]);
    expect(await statusesFor(reader)).toEqual([404, 404, 404, 404]);
    expect((await author.get(`/api/venues/${venue.id}`)).body).toMatchObject({
      reviewCount: 0,
      ownReview: null,
    });
    expect((await author.put(`/api/venues/${venue.id}/review`, { rating: 4 })).status).toBe(200);
  });

  test('lists everything hidden, a page at a time', async () => {
    for (let count = 0; count <= MODERATION_PAGE_SIZE; count++)
      await seedReplay(server.db, author.id, { hidden: true });
    const first = (await moderator.get('/api/moderation/hidden')).body;
    const second = (await moderator.get(`/api/moderation/hidden?offset=${first.next}`)).body;
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(
      MODERATION_PAGE_SIZE + 1,
    );
    expect(second.next).toBeNull();
  });
});

describe('reports', () => {
  test('reach moderators once for each target, without the reporter, until hidden or dismissed', async () => {
    const { review, replay, venue, fields, title } = await postContent();
    const user = { kind: 'user', id: author.id } as const;
    for (const target of [review, review, replay, user]) expectOk(await report(reader, target));
    await report(moderator, review, 'abuse');

    const reported = await list('reports');
    expect(reported).toMatchObject([
      {
        ...review,
        title: venue.name,
        text: fields.text,
        photoKeys: fields.photoKeys,
        reportCount: 2,
        reasons: ['abuse', 'spam'],
      },
      { ...replay, title, text: '11–0', reportCount: 1 },
      { ...user, author: { displayName: 'Author' } },
    ]);
    expect(JSON.stringify(reported)).not.toContain(reader.id);

    await setHidden(review, true);
    await moderator.delete(`/api/moderation/reports/replay/${replay.id}`);
    expect(await list('reports')).toMatchObject([user]);
    expect((await reader.get(`/api/replays/${replay.id}`)).status).toBe(200);
    expect((await report(reader, review)).status).toBe(404);
  });

  test('go with the content they name', async () => {
    const { review, replay, venue, matchId } = await postContent();
    for (const target of [review, replay]) await report(reader, target);
    await author.delete(`/api/venues/${venue.id}/review`);
    await author.delete(`/api/matches/${matchId}/replay`);
    expect(await list('reports')).toEqual([]);
  });

  test('come back when a deleted review is posted again, unless they were dismissed', async () => {
    const { review, venue } = await postContent();
    const path = `/api/venues/${venue.id}/review`;
    const repost = async () => {
      await author.delete(path);
      return expectOk(await author.put(path, { rating: 1, text: 'Again' })).id;
    };
    await report(reader, review);
    await repost();
    const id = await repost();
    expect(await list('reports')).toMatchObject([{ id, text: 'Again', reportCount: 1 }]);
    await moderator.delete(`/api/moderation/reports/review/${id}`);
    await repost();
    expect(await list('reports')).toEqual([]);
  });

  test('come back when a match is published again, under whatever id', async () => {
    const { match, path, slug } = await publishMatch(author);
    await report(reader, { kind: 'replay', id: slug });
    await author.delete(path);
    const again = expectOk(await author.put(path, { title: 'Again' }));
    expect(await list('reports')).toMatchObject([{ id: again.slug, reportCount: 1 }]);

    await removeReplaysOfMatches(server.db, author.id, [match.id]);
    const copy = await publishMatch(author, 'Copy', { ...match, id: randomUUID() });
    expect(await list('reports')).toMatchObject([{ id: copy.slug, reportCount: 1 }]);
  });

  test.each([
    ['review', randomUUID(), 404],
    ['replay', 'gone', 404],
    ['user', randomUUID(), 404],
    ['review', 'not-an-id', 400],
    ['replay', 'nul\0', 400],
    ['venue', randomUUID(), 400],
  ])('a target of kind %s and id %j is refused with %i', async (kind, id, status) => {
    const target = { kind, id } as Target;
    expect((await report(reader, target)).status).toBe(status);
    expect((await reader.post('/api/blocks', target)).status).toBe(status);
  });
});

describe('blocking', () => {
  test.each(['review', 'replay'] as const)(
    'the author of a %s hides their posts from the blocker alone',
    async (kind) => {
      const content = await postContent();
      for (let tries = 0; tries < 2; tries++) expectOk(await reader.post('/api/blocks', content[kind]));
      await moderator.delete(`/api/blocks/${author.id}`);

      expect((await reader.get('/api/blocks')).body).toEqual([
        { id: author.id, displayName: 'Author', avatarUrl: null },
      ]);
      expect(await content.listedFor(reader)).toEqual([false, false, false]);
      expect(await content.listedFor(moderator)).toEqual([true, true, true]);
      await reader.delete(`/api/blocks/${author.id}`);
      expect(await content.listedFor(reader)).toEqual([true, true, true]);
    },
  );

  test('ends the partnership and stops invites both ways, without telling the blocked member', async () => {
    await makePartners(author, reader);
    const [fromAuthor, fromReader] = [await sendInvite(author), await sendInvite(reader)];
    await reader.post('/api/blocks', { kind: 'user', id: author.id });

    expect((await reader.post(`/api/invites/${fromAuthor}/accept`)).body.code).toBe('invite_blocked');
    expect((await author.post(`/api/invites/${fromReader}/accept`)).body.code).toBe('not_found');
    for (const [host, { id }] of [
      [author, reader],
      [reader, author],
    ] as const)
      expect((await host.put(`/api/plans/${randomUUID()}`, planFields({ inviteeIds: [id] }))).body.code).toBe(
        'not_a_partner',
      );
    await reader.delete(`/api/blocks/${author.id}`);
    expect(await partnerIdsOf(server.db, author.id)).toEqual([]);
    expect((await reader.post(`/api/invites/${fromAuthor}/accept`)).status).toBe(200);
  });

  test('wins a race with an invite', async () => {
    for (let race = 0; race < 10; race++) {
      const token = await sendInvite(reader);
      await Promise.all([
        author.post(`/api/invites/${token}/accept`),
        reader.post('/api/blocks', { kind: 'user', id: author.id }),
      ]);
      expect(await partnerIdsOf(server.db, reader.id)).toEqual([]);
      await reader.delete(`/api/blocks/${author.id}`);
    }
  });
});

describe('venue requests', () => {
  test('approval creates the venue once, however often it is sent', async () => {
    const request = {
      id: randomUUID(),
      name: 'Harbour Hall',
      lat: 1.5,
      lng: 2.5,
      address: '3 Quay',
      indoor: true,
      note: 'Sundays',
    };
    expectOk(await author.post('/api/venue-requests', request));
    expect(await list('venue-requests')).toMatchObject([{ ...request, author: { id: author.id } }]);

    const answers = await Promise.all([1, 2, 3].map(() => decide(request.id, 'approved')));
    expect(answers.map(({ status }) => status)).toEqual([204, 204, 204]);
    expect((await decide(request.id, 'rejected')).body.code).toBe('already_decided');
    expect((await server.guest.get('/api/venues?q=harbour')).body.venues).toMatchObject([
      { name: 'Harbour Hall', lat: 1.5, lng: 2.5, address: '3 Quay', indoor: true },
    ]);
    expect(await list('venue-requests')).toEqual([]);
  });

  test('rejection creates nothing and stands', async () => {
    const { id, name } = await seedVenueRequest(server.db, author.id);
    expectOk(await decide(id, 'rejected'));
    expect((await decide(id, 'approved')).body.code).toBe('already_decided');
    expect((await decide(randomUUID(), 'approved')).status).toBe(404);
    expect(await server.db.$count(venues, eq(venues.name, name))).toBe(0);
    expect(await list('venue-requests')).toEqual([]);
  });
});

test("the operator's commands appoint and remove one member by id, at once", async () => {
  const namesake = await server.signIn('Reader');
  const { id } = await seedReview(server.db, author.id);
  const tryToHide = async (member: Client) =>
    (await member.put(`/api/moderation/content/review/${id}`, { hidden: true })).status;

  expect(await server.runCommand('add-moderator', reader.id.toUpperCase())).toBe(
    `Reader (${reader.id}) is a moderator.`,
  );
  expect([await tryToHide(reader), await tryToHide(namesake)]).toEqual([204, 403]);
  await server.runCommand('remove-moderator', reader.id);
  expect(await tryToHide(reader)).toBe(403);
  await expect(server.runCommand('add-moderator', 'Reader')).rejects.toThrow('Reader is not a member id');
  await expect(server.runCommand('add-moderator', randomUUID())).rejects.toThrow('No member has the id');
});
