import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { expectOk, photoForm, type TestMember } from '../../testing/client';
import { useTestServer } from '../../testing/useTestServer';
import { createPlan, planFields } from '../plans/testing/plans';
import { uploadMatch } from '../replays/testing/publishMatch';
import { addTestVenue } from '../venues/testing/venues';

const server = useTestServer();
let author: TestMember;
let reader: TestMember;
let moderator: TestMember;

beforeEach(async () => {
  author = await server.signIn('Author');
  reader = await server.signIn();
  moderator = await server.signInModerator();
  return () => author.delete('/api/me');
});

const list = async (name: string) => expectOk(await moderator.get(`/api/moderation/${name}`)).items;
const report = (by: TestMember, target: object) => by.post('/api/reports', { target, reason: 'abuse' });
const act = (action: string, { id } = author) => moderator.post(`/api/moderation/members/${id}`, { action });

test('resets their name and their photo, each by itself', async () => {
  const { avatarUrl } = expectOk(await author.patch('/api/me', { avatarKey: await author.uploadPhoto() }));
  await report(reader, { kind: 'user', id: author.id });
  await act('resetName');
  expect(await list('reports')).toMatchObject([{ author: { displayName: 'Player', avatarUrl } }]);
  await act('resetAvatar');
  expect((await author.get('/api/me')).body.avatarUrl).toBeNull();
  expect((await reader.get(avatarUrl)).status).toBe(404);
});

test('stops every way of posting, until it is lifted', async () => {
  const [venue, plan, { path }] = [
    await addTestVenue(server.db),
    await createPlan(author),
    await uploadMatch(author),
  ];
  const avatarKey = await author.uploadPhoto();
  const refusals = async () => {
    const answers = await Promise.all([
      author.put(`/api/venues/${venue.id}/review`, { rating: 1 }),
      author.post('/api/venue-requests', { id: randomUUID(), name: 'Rude', lat: 1, lng: 1 }),
      author.put(path, { title: 'Rude' }),
      author.put(`/api/plans/${randomUUID()}`, planFields()),
      author.put(`/api/plans/${plan.id}`, planFields({ note: 'Rude' })),
      author.patch('/api/me', { displayName: 'Rude' }),
      author.patch('/api/me', { avatarKey }),
      author.post('/api/reports', {
        target: { kind: 'venue', id: venue.id },
        reason: 'wrong',
        note: 'Rude',
      }),
      author.post('/media', await photoForm()),
    ]);
    return answers.filter(({ status }) => status >= 300).map(({ body }) => body.code);
  };
  await report(reader, { kind: 'user', id: author.id });
  expectOk(await act('stopPosting'));
  expect(await refusals()).toEqual(Array(9).fill('posting_stopped'));
  expect(await list('reports')).toEqual([]);
  expect(await list('hidden')).toMatchObject([{ kind: 'user', id: author.id, postingStopped: true }]);

  expectOk(await act('allowPosting'));
  expect(await refusals()).toEqual([]);
  expect(await list('hidden')).toEqual([]);
});

test('leaves a stopped member what posts nothing, and cannot stop a moderator', async () => {
  const [own, invitedTo] = [await createPlan(author), await createPlan(reader, [author])];
  await act('stopPosting');
  expectOk(await author.patch('/api/me', { locale: 'ja', displayName: 'Author', avatarKey: null }));
  expectOk(await author.put(`/api/plans/${invitedTo.id}/answer`, { status: 'attending' }));
  expectOk(await author.post(`/api/plans/${own.id}/cancel`));
  expectOk(await report(author, { kind: 'user', id: reader.id }));
  await uploadMatch(author);
  expect((await act('stopPosting', moderator)).body.code).toBe('is_moderator');
  expect(await list('hidden')).toMatchObject([{ id: author.id }]);
});
