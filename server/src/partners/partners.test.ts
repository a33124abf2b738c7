import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { INVITE_LIMITS } from '@pickleball/core/partners/schema';
import type { TestMember } from '../../testing/client';
import { useTestServer } from '../../testing/useTestServer';
import { sweepInvites } from './invites';
import { partnerIdsOf } from './queries';
import { invites } from './tables';
import { makePartners, newToken, sendInvite } from './testing/partners';

const DAY_MS = 86_400_000;
const server = useTestServer();

const signIn = <Names extends string[]>(...names: Names) =>
  Promise.all(names.map((name) => server.signIn(name))) as Promise<{ [Index in keyof Names]: TestMember }>;
const accept = (member: TestMember, token: string) => member.post(`/api/invites/${token}/accept`);
const statusOf = async (token: string) => (await server.guest.get(`/api/invites/${token}`)).body;
const partnersOf = (member: TestMember) => partnerIdsOf(server.db, member.id);
const expireInvites = (sender: TestMember, daysAgo: number) =>
  server.db
    .update(invites)
    .set({ expiresAt: new Date(Date.now() - daysAgo * DAY_MS) })
    .where(eq(invites.fromUser, sender.id));

test('an accepted invite makes both partners, and two partners may share a name', async () => {
  const [aya, ken, otherKen] = await signIn('Aya', 'Ken', 'Ken');
  const answer = await accept(ken, await sendInvite(aya));
  await makePartners(otherKen, aya);

  expect(answer.body).toEqual({ id: aya.id, displayName: 'Aya', avatarUrl: null, since: expect.any(Number) });
  expect((await ken.get('/api/partners')).body).toEqual([answer.body]);
  expect((await aya.get('/api/partners')).body).toMatchObject([
    { id: ken.id, displayName: 'Ken' },
    { id: otherKen.id, displayName: 'Ken' },
  ]);
});

test('an invite lasts a week, is stored only as a hash, and is not made twice by a retry', async () => {
  const aya = await server.signIn();
  const token = newToken();
  const { body } = await aya.post('/api/invites', { token });

  expect(body.url).toBe(`${server.url}/invite/${token}?openExternalBrowser=1`);
  expect((body.expiresAt - Date.now()) / DAY_MS).toBeCloseTo(7, 1);
  expect((await aya.post('/api/invites', { token })).body).toEqual(body);
  const stored = await server.db.select().from(invites).where(eq(invites.fromUser, aya.id));
  expect(stored).toHaveLength(1);
  expect(JSON.stringify(stored)).not.toContain(token);
});

test('previews, reads, guests and the sender do not use an invite up', async () => {
  const [aya, ken] = await signIn('Aya', 'Ken');
  const token = await sendInvite(aya);
  const page = await server.guest.request('GET', `/invite/${token}`, undefined, { accept: 'text/html' });
  await ken.get(`/api/invites/${token}`);
  await ken.get(`/api/invites/${token}/accept`);
  await server.guest.post(`/api/invites/${token}/accept`);

  expect(page.status).toBe(200);
  expect((await accept(aya, token)).body.code).toBe('invite_own');
  expect(await statusOf(token)).toEqual({ status: 'open' });
  expect(await partnersOf(aya)).toEqual([]);
  expect((await accept(ken, token)).status).toBe(200);
  expect(await statusOf(token)).toEqual({ status: 'used' });
});

test('of eight members who race for one invite, one becomes a partner', async () => {
  const [aya, ...rivals] = await signIn('Aya', ...'12345678');
  const token = await sendInvite(aya);
  const answers = await Promise.all(rivals.map((rival) => accept(rival, token)));

  expect(answers.filter(({ body }) => body.code === 'invite_used')).toHaveLength(7);
  expect(await partnersOf(aya)).toEqual([rivals[answers.findIndex(({ status }) => status === 200)]!.id]);
});

test('the invitee can retry, even at once, but cannot come back after being removed', async () => {
  const [aya, ken] = await signIn('Aya', 'Ken');
  const token = await sendInvite(aya);
  const answers = await Promise.all([accept(ken, token), accept(ken, token)]);
  await expireInvites(aya, 1);
  answers.push(await accept(ken, token));
  expect(answers.map(({ body }) => body.id)).toEqual([aya.id, aya.id, aya.id]);

  await aya.delete(`/api/partners/${ken.id.toUpperCase()}`);
  expect((await accept(ken, token)).body.code).toBe('invite_used');
  expect([await partnersOf(aya), await partnersOf(ken)]).toEqual([[], []]);
});

test('two members who accept each other at once are partners once', async () => {
  const [aya, ken] = await signIn('Aya', 'Ken');
  await Promise.all([makePartners(aya, ken), makePartners(ken, aya)]);
  expect(await partnersOf(aya)).toEqual([ken.id]);
});

test('an expired invite says so, and is forgotten a month later', async () => {
  const [aya, ken] = await signIn('Aya', 'Ken');
  const token = await sendInvite(aya);
  await expireInvites(aya, 29);
  await sweepInvites(server.db);
  expect(await statusOf(token)).toEqual({ status: 'expired' });
  expect((await accept(ken, token)).body.code).toBe('invite_expired');
  expect(await partnersOf(aya)).toEqual([]);

  await expireInvites(aya, 31);
  await sweepInvites(server.db);
  expect((await accept(ken, token)).status).toBe(404);
});

test('a stranger cannot end a partnership, and a deleted account ends it without reopening the invite', async () => {
  const [aya, ken, stranger] = await signIn('Aya', 'Ken', 'Stranger');
  const token = await sendInvite(aya);
  await accept(ken, token);
  await stranger.delete(`/api/partners/${ken.id}`);
  expect(await partnersOf(aya)).toEqual([ken.id]);

  await ken.delete('/api/me');
  expect(await partnersOf(aya)).toEqual([]);
  expect((await accept(stranger, token)).body.code).toBe('invite_used');
});

test.each(['', 'short', `${newToken()}x`, `${'a'.repeat(21)}\0`, 22])(
  'the token %j is refused',
  async (token) => {
    const { status, body } = await (await server.signIn()).post('/api/invites', { token });
    expect([status, body.message]).toEqual([400, expect.stringContaining('token')]);
  },
);

test('only unused, unexpired invites count towards the limit', async () => {
  const aya = await server.signIn();
  const expiresAt = new Date(Date.now() + DAY_MS);
  await server.db.insert(invites).values(
    Array.from({ length: INVITE_LIMITS.openPerMember }, () => ({
      tokenHash: newToken(),
      fromUser: aya.id,
      expiresAt,
    })),
  );
  expect((await aya.post('/api/invites', { token: newToken() })).body.code).toBe('too_many_invites');
  await expireInvites(aya, 1);
  expect((await aya.post('/api/invites', { token: newToken() })).status).toBe(200);
});

test('only its sender can withdraw an invite, and only while it is unused', async () => {
  const [aya, ken] = await signIn('Aya', 'Ken');
  const open = async () => (await aya.get('/api/invites')).body;
  const token = await sendInvite(aya);
  const [{ id }] = await open();
  await ken.delete(`/api/invites/${id}`);
  expect(await statusOf(token)).toEqual({ status: 'open' });
  expect((await aya.delete(`/api/invites/${id}`)).status).toBe(204);
  expect((await accept(ken, token)).status).toBe(404);

  const second = await sendInvite(aya);
  const [used] = await open();
  await accept(ken, second);
  expect((await aya.delete(`/api/invites/${used.id}`)).body.code).toBe('invite_used');
  expect([await open(), await partnersOf(aya)]).toEqual([[], [ken.id]]);
});
