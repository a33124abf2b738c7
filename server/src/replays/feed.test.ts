import { beforeEach, expect, test } from 'vitest';
import { useTestServer } from '../../testing/useTestServer';
import { block } from '../moderation/blocks';
import { replays } from './tables';
import { replayRow, seedReplay } from './testing/seedReplays';

const server = useTestServer();

beforeEach(async () => {
  await server.db.delete(replays);
});

test('pages go newest first and hold each replay once, through ties and new arrivals', async () => {
  const owner = await server.signIn();
  const rows = Array.from({ length: 60 }, (_, index) =>
    replayRow(owner.id, { publishedAt: new Date(Date.UTC(2025, 0) + Math.floor(index / 7)) }),
  );
  await server.db.insert(replays).values(rows);

  const pages = [(await server.guest.get('/api/feed')).body];
  while (pages.at(-1).next) {
    await seedReplay(server.db, owner.id);
    pages.push((await server.guest.get(`/api/feed?after=${pages.at(-1).next}`)).body);
  }
  const entries = pages.flatMap((page) => page.entries);
  expect(pages.map((page) => page.entries.length)).toEqual([20, 20, 20]);
  expect(entries.map(({ slug }) => slug).sort()).toEqual(rows.map(({ slug }) => slug).sort());
  expect(entries.map(({ publishedAt }) => publishedAt)).toEqual(
    rows.map(({ publishedAt }) => publishedAt.getTime()).reverse(),
  );
});

test.each(['x', '1.', '1.%00', '1.a.b', `${'9'.repeat(30)}.a`])('the cursor %s is refused', async (after) => {
  expect((await server.guest.get(`/api/feed?after=${after}`)).body.code).toBe('invalid_request');
});

test('a blocked author is left out for the blocker alone', async () => {
  const [author, blocker] = [await server.signIn(), await server.signIn()];
  await seedReplay(server.db, author.id);
  await block(server.db, blocker.id, author.id);
  const counts = [blocker, author, server.guest].map(
    async (caller) => (await caller.get('/api/feed')).body.entries.length,
  );
  expect(await Promise.all(counts)).toEqual([0, 1, 1]);
});

test('a member likes once, however requests repeat or race, and the like goes with the account', async () => {
  const [owner, fan] = [await server.signIn(), await server.signIn()];
  await seedReplay(server.db, owner.id, { publishedAt: new Date(0) });
  const path = `/api/replays/${(await seedReplay(server.db, owner.id)).slug}/like`;
  const seenBy = async (caller) =>
    (await caller.get('/api/feed')).body.entries.map(({ likeCount, liked }) => [likeCount, liked]);

  const answers = await Promise.all([fan, owner, fan, fan, owner, fan].map((member) => member.put(path)));
  expect(answers.map(({ body }) => body.liked)).toEqual(Array(6).fill(true));
  expect(await seenBy(fan)).toEqual([
    [2, true],
    [0, false],
  ]);
  expect((await seenBy(server.guest))[0]).toEqual([2, false]);

  for (const answer of await Promise.all([owner.delete(path), owner.delete(path)]))
    expect(answer.body).toEqual({ likeCount: 1, liked: false });
  expect((await seenBy(owner))[0]).toEqual([1, false]);
  await fan.delete('/api/me');
  expect((await seenBy(owner))[0]).toEqual([0, false]);
});
