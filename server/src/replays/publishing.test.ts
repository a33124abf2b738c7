import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { recordedMatch } from '@pickleball/core/replays/testing/recordedMatches';
import { useTestServer } from '../../testing/useTestServer';
import { setHidden } from '../moderation/hiding';
import { reports } from '../moderation/tables';
import { syncRequest } from '../replica/testing/records';
import { likes, replayImages, replays } from './tables';
import { publishMatch, uploadMatch } from './testing/publishMatch';

const server = useTestServer();

const addressesOf = (slug) => [`/replay/${slug}`, `/api/replays/${slug}`, `/api/replays/${slug}/image.png`];
const hide = (slug, hidden = true) => server.db.update(replays).set({ hidden }).where(eq(replays.slug, slug));
const deleteMatch = (owner, { id, updatedAt }) =>
  owner.post(
    '/api/sync',
    syncRequest([{ kind: 'match', id, updatedAt: updatedAt + 1, base: updatedAt, content: null }]),
  );

async function expectDown(slug, headers?) {
  for (const address of addressesOf(slug)) {
    const { status, text } = await server.guest.request('GET', address, undefined, headers);
    expect([address, status]).toEqual([address, 404]);
    expect(text).not.toContain('Sunday final');
  }
  expect((await server.guest.get('/api/feed')).text).not.toContain(slug);
}

test('no public response holds another name, an id or a time from the match', async () => {
  const [owner, partner] = [await server.signIn('Aiko Owner'), await server.signIn('Partner Account')];
  const match = recordedMatch('A'.repeat(11), { sessionId: randomUUID(), copyOf: randomUUID() });
  match.players[0].userId = owner.id;
  match.players[1].userId = partner.id;
  match.log.unshift({ kind: 'lineup', firstEndTeam: 0, at: match.createdAt + 7 });
  const { slug } = await publishMatch(owner, 'Sunday final', match);
  await partner.put(`/api/replays/${slug}/like`);

  const ids = [match.id, match.sessionId, match.copyOf, owner.id, partner.id];
  const secrets = [
    ...match.players.map(({ name }) => name),
    'Partner Account',
    ...ids.flatMap((id) => [id, id.replaceAll('-', '')]),
    ...[match.createdAt, match.updatedAt, ...match.log.map(({ at }) => at), ',23457'].map(String),
  ];
  for (const caller of [server.guest, await server.signIn('Stranger')])
    for (const address of [...addressesOf(slug), '/api/feed']) {
      const { status, text, headers } = await caller.get(address);
      expect(status).toBe(200);
      expect(secrets.filter((secret) => (text + [...headers]).includes(secret))).toEqual([]);
      if (!address.endsWith('.png')) expect(text).toContain('Aiko Owner');
    }
  expect(
    Object.keys((await server.guest.get(`/api/replays/${slug}`)).body)
      .sort()
      .join(),
  ).toBe('isOwn,likeCount,liked,ownerName,publishedAt,result,slug,snapshot,title');
});

test('publishing again updates the one replay, and keeps its link, likes and date', async () => {
  const owner = await server.signIn();
  const { match, path, slug, url } = await publishMatch(owner);
  expect(url).toBe(`${server.url}/replay/${slug}`);
  await owner.put(`/api/replays/${slug}/like`);
  const first = (await owner.get(`/api/replays/${slug}`)).body;
  expect(first).toMatchObject({ isOwn: true, result: { games: [{ a: 11, b: 2 }], winner: 0 } });

  const replayed = recordedMatch('B'.repeat(12), { id: match.id, updatedAt: match.updatedAt + 1 });
  await uploadMatch(owner, replayed, match.updatedAt);
  expect((await owner.get(`/api/replays/${slug}`)).body).toEqual(first);

  await owner.put(path, { title: ' Re\u0000match\ud800 ' });
  expect((await owner.get(path)).body).toEqual({ status: 'published', slug, url, title: 'Re match' });
  expect((await owner.get(`/api/replays/${slug}`)).body).toMatchObject({
    publishedAt: first.publishedAt,
    likeCount: 1,
    result: { games: [{ a: 0, b: 11 }], winner: 1 },
  });
});

test('requests that race make one replay, and none outlives its match', async () => {
  const owner = await server.signIn();
  const { path } = await uploadMatch(owner);
  const answers = await Promise.all([1, 2, 3, 4].map(() => owner.put(path, { title: 'Once' })));
  expect(new Set(answers.map(({ body }) => body.slug)).size).toBe(1);

  for (let round = 0; round < 5; round++) {
    const doomed = await uploadMatch(owner);
    await Promise.all([owner.put(doomed.path, { title: 'Late' }), deleteMatch(owner, doomed.match)]);
    expect((await owner.get(doomed.path)).body).toEqual({ status: 'unpublished' });
  }
});

test('what cannot be published is refused with its cause', async () => {
  const owner = await server.signIn();
  const refusal = async (path, title = 'Title') => {
    const { status, body } = await owner.put(path, { title });
    return `${status} ${body.code}`;
  };
  const { path } = await uploadMatch(owner);
  expect(await refusal(path, ' ')).toBe('400 invalid_request');
  expect(await refusal(path, '𠮷'.repeat(61))).toBe('400 invalid_request');
  expect(await refusal(path, '𠮷'.repeat(60))).toBe('200 undefined');
  expect(await refusal(`/api/matches/${randomUUID()}/replay`)).toBe('404 not_found');
  const empty = recordedMatch('', { log: [{ kind: 'earlyEnd', retiringTeam: null }] });
  for (const match of [recordedMatch('AAB'), empty])
    expect(await refusal((await uploadMatch(owner, match)).path)).toBe('409 match_not_finished');
});

describe('taking down', () => {
  test.each([
    ['unpublishing', ({ owner, path }) => owner.delete(path), 0],
    ['deleting the match', ({ owner, match }) => deleteMatch(owner, match), 0],
    ['deleting the account', ({ owner }) => owner.delete('/api/me'), 0],
    ['hiding', ({ slug }) => hide(slug), 1],
    [
      'hiding, then deleting the match',
      ({ slug, owner, match }) => hide(slug).then(() => deleteMatch(owner, match)),
      0,
    ],
  ])('%s ends the page, the image and the feed entry at once', async (_, takeDown, rowsKept) => {
    const [owner, fan] = [await server.signIn(), await server.signIn()];
    const published = await publishMatch(owner);
    const { slug } = published;
    await fan.put(`/api/replays/${slug}/like`);
    let etag;
    for (const address of ['/api/feed', ...addressesOf(slug)]) {
      const { status, headers } = await server.guest.get(address);
      expect([status, headers.get('cache-control')]).toEqual([200, expect.stringContaining('no-cache')]);
      etag = headers.get('etag');
    }

    await takeDown({ owner, ...published });
    await expectDown(slug, { 'if-none-match': etag });
    expect((await fan.put(`/api/replays/${slug}/like`)).status).toBe(404);
    for (const table of [replays, likes, replayImages])
      expect(await server.db.$count(table, eq(table.slug, slug))).toBe(rowsKept);
  });

  test('a stranger cannot unpublish, and a new publication has a new link', async () => {
    const owner = await server.signIn();
    const { path, slug } = await publishMatch(owner);
    await (await server.signIn()).delete(path);
    expect((await owner.get(path)).body.slug).toBe(slug);
    await owner.delete(path);
    expect((await owner.put(path, { title: 'Again' })).body.status).toBe('published');
    await expectDown(slug);
  });

  test('a hiding holds for the match under a new id, even once the first is deleted, and for no other match', async () => {
    const owner = await server.signIn();
    const { match, slug } = await publishMatch(owner);
    const publishAs = async (fields) => {
      const { path } = await uploadMatch(owner, { ...match, id: randomUUID(), ...fields });
      const { body } = await owner.put(path, { title: 'Again' });
      return body.code ?? body.status;
    };
    const retired = [...match.log.slice(0, -1), { kind: 'earlyEnd', retiringTeam: 1 }];
    await hide(slug);
    expect([await publishAs({}), await publishAs({ log: retired })]).toEqual([
      'replay_hidden',
      'replay_hidden',
    ]);
    await hide(slug, false);
    expect(await publishAs({})).toBe('published');

    await hide(slug);
    await deleteMatch(owner, match);
    expect(await publishAs({})).toBe('replay_hidden');
    const sameScore = match.log.map((rally, index) => ({ ...rally, at: rally.at + index }));
    expect(await publishAs({ log: sameScore })).toBe('published');
  });

  test('a hiding and its undoing take along a copy that was published before, and no other match', async () => {
    const [owner, reporter] = [await server.signIn(), await server.signIn()];
    const { match, slug } = await publishMatch(owner);
    const publishAs = async (member, fields = {}) =>
      (await publishMatch(member, 'Again', { ...match, id: randomUUID(), ...fields })).slug;
    const copy = await publishAs(owner);
    const others = [
      await publishAs(owner, { log: match.log.map((rally, index) => ({ ...rally, at: rally.at + index })) }),
      await publishAs(reporter),
    ];
    const statusOf = async (each) => (await server.guest.get(`/api/replays/${each}`)).status;
    await reporter.post('/api/reports', { target: { kind: 'replay', id: copy }, reason: 'spam' });
    const openReports = () => server.db.$count(reports, eq(reports.targetId, copy));
    expect(await openReports()).toBe(1);

    await setHidden(server.db, { kind: 'replay', id: slug }, true);
    await expectDown(copy);
    expect([await openReports(), ...(await Promise.all(others.map(statusOf)))]).toEqual([0, 200, 200]);

    await deleteMatch(owner, match);
    await setHidden(server.db, { kind: 'replay', id: copy }, false);
    expect([await statusOf(copy), await statusOf(await publishAs(owner))]).toEqual([200, 200]);
  });

  test('the migration gives an older replay the fingerprint that publishing would', async () => {
    const match = recordedMatch('BAB' + 'A'.repeat(13));
    match.log.splice(2, 0, { kind: 'timeout', team: 0 });
    const { slug } = await publishMatch(await server.signIn(), 'Older', match);
    const read = () => server.db.select().from(replays).where(eq(replays.slug, slug));
    const published = await read();
    const migration = await readFile(
      new URL('../../migrations/0003_replay_fingerprints.sql', import.meta.url),
      'utf8',
    );
    await server.db.update(replays).set({ fingerprint: '' });
    await server.db.execute(sql.raw(migration.slice(migration.indexOf('UPDATE "replays"'))));
    expect(await read()).toEqual(published);
  });

  test('the owner cannot undo a hiding, and a moderator cannot undo an unpublishing', async () => {
    const owner = await server.signIn();
    const { path, slug } = await publishMatch(owner);
    await owner.put(`/api/replays/${slug}/like`);
    await hide(slug);
    for (const attempt of ['at once', 'after unpublishing']) {
      expect((await owner.put(path, { title: attempt })).body.code).toBe('replay_hidden');
      expect((await owner.delete(path)).body).toEqual({ status: 'hidden', canUnpublish: false });
    }
    await expectDown(slug);

    await hide(slug, false);
    await expectDown(slug);
    expect((await owner.put(path, { title: 'Restored' })).body.status).toBe('published');
    expect((await owner.get(`/api/replays/${slug}`)).body.likeCount).toBe(0);
  });
});
