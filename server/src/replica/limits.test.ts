import { and, eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { SYNC_LIMITS } from '@pickleball/core/replica/schema';
import type { RallyEvent } from '@pickleball/core/scoring/types';
import { useTestServer } from '../../testing/useTestServer';
import { syncAccounts, syncedRecords } from './tables';
import { newMatch, syncRequest, uploadOf } from './testing/records';
import { memoryStorage, simulateDevice, syncAll } from './testing/simulatedDevice';

const server = useTestServer();

/** Rallies 23 s apart, each with `shots` shots. */
function timedLog(rallies: number, shots = 0): RallyEvent[] {
  const shot = { player: 1, kind: 'hit', x: 0.61, y: 0.83, source: 'recorder' } as const;
  return Array.from({ length: rallies }, (_, index) => ({
    kind: 'rally',
    winnerTeam: index % 2 ? 1 : 0,
    at: Date.now() + index * 23_456,
    ...(shots > 0 && { endReason: 'winner', shots: Array(shots).fill(shot) }),
  }));
}

test('1,000 score-mode games and 100 analysis games fit a member’s 5 MiB, and reach a new device', async () => {
  const member = await server.signIn();
  const [phone, laptop] = [1, 2].map(() => simulateDevice(member, { storage: memoryStorage(5 * 2 ** 20) }));
  for (let game = 0; game < 1000; game++) await phone.startMatch({ log: timedLog(60) });
  for (let game = 0; game < 100; game++) await phone.startMatch({ mode: 'analysis', log: timedLog(60, 16) });
  const recordsAlone = phone.storage.used;
  await syncAll(phone, laptop);

  expect([phone.obstacle, laptop.obstacle]).toEqual([null, null]);
  expect(laptop.ids()).toEqual(phone.ids());
  expect(laptop.ids()).toHaveLength(1100);
  expect((phone.storage.used - recordsAlone) / 1100).toBeLessThan(110);

  phone.restart();
  const uploads = [];
  phone.network = (send, request) => (uploads.push(...request.uploads), send());
  await phone.sync();
  expect(uploads).toEqual([]);
});

test('a record that is invalid or too large is refused by name, and the rest are stored', async () => {
  const member = await server.signIn();
  const good = uploadOf(newMatch());
  const invalid = { ...uploadOf(newMatch()), content: { ...good.content, players: ['\u0000'] } };
  const tooLarge = uploadOf(newMatch({ log: timedLog(350, 200) }));
  const { body } = await member.post('/api/sync', syncRequest([invalid, tooLarge, good]));
  expect(body.receipts.map(({ refusal }) => refusal)).toEqual(['invalid', 'tooLarge', undefined]);

  const phone = simulateDevice(member);
  const [large, small] = [await phone.startMatch({ log: timedLog(900, 200) }), await phone.startMatch()];
  await phone.sync();
  expect([await phone.stateOf(large), await phone.stateOf(small)]).toEqual(['tooLarge', 'synced']);
  expect(phone.ids()).toEqual([good.id, large, small].sort());
});

test('a full account refuses growth, takes deletions, and then takes what it refused', async () => {
  const member = await server.signIn();
  const phone = simulateDevice(member);
  const old = await phone.startMatch({ log: timedLog(60) });
  await phone.sync();
  await server.db
    .update(syncAccounts)
    .set({ bytes: SYNC_LIMITS.bytesPerAccount })
    .where(eq(syncAccounts.ownerId, member.id));

  const id = await phone.startMatch();
  await phone.sync();
  expect(await phone.stateOf(id)).toBe('accountFull');
  await phone.remove('match', old);
  await phone.sync();
  phone.reviewAll();
  await phone.sync();
  expect(await phone.stateOf(id)).toBe('synced');
});

test('malformed requests are refused with their cause', async () => {
  const member = await server.signIn();
  const upload = uploadOf(newMatch());
  const many = Array.from({ length: 101 }, () => uploadOf(newMatch()));
  for (const [request, cause] of [
    [syncRequest([upload, { ...upload, id: upload.id.toUpperCase() }]), 'each record once'],
    [syncRequest(many), 'at most 100 records'],
    [syncRequest([{ ...upload, updatedAt: 1e20 }]), 'updatedAt'],
    [syncRequest([], { cursor: -1 }), 'cursor'],
  ] as const) {
    const { status, body } = await member.post('/api/sync', request);
    expect([status, body.message]).toEqual([400, expect.stringContaining(cause)]);
  }
});

test('a pull misses nothing of uploads that commit at the same time', async () => {
  const member = await server.signIn();
  const laptop = simulateDevice(member);
  const uploads = Array.from({ length: 40 }, () => uploadOf(newMatch()));
  let isUploading = true;
  const uploading = Promise.all(uploads.map((upload) => member.post('/api/sync', syncRequest([upload]))));
  void uploading.finally(() => (isUploading = false));
  while (isUploading) await laptop.sync();
  await laptop.sync();
  expect(laptop.ids()).toEqual(uploads.map(({ id }) => id).sort());
});

test('a full device uploads from memory, says what it lacks, and fetches that once there is room', async () => {
  const member = await server.signIn();
  const [phone, laptop] = [simulateDevice(member), simulateDevice(member)];
  const id = await phone.startMatch();
  await syncAll(phone, laptop);
  phone.storage.capacity = phone.storage.used;
  await phone.play(id, 'AAA');
  await laptop.play(await laptop.startMatch(), 'B');
  await syncAll(phone, laptop);
  expect(await laptop.scores()).toEqual(['AAA', 'B']);
  expect([await phone.scores(), phone.obstacle]).toEqual([[''], 'storageFull']);

  phone.restart();
  phone.storage.capacity = Infinity;
  await syncAll(phone, laptop);
  expect([await phone.scores(), phone.obstacle]).toEqual([['AAA', 'B'], null]);
});

test('a record from a newer release waits on the server, and a damaged one is left as it is', async () => {
  const member = await server.signIn();
  const [phone, laptop] = [simulateDevice(member), simulateDevice(member)];
  const damaged = await phone.startMatch();
  await syncAll(phone, laptop);
  await laptop.storage.setItem(`${member.id}/match/${damaged}`, '{"cut');
  await phone.play(damaged, 'A');
  const newer = await phone.startMatch();
  await phone.sync();
  const isNewer = and(eq(syncedRecords.ownerId, member.id), eq(syncedRecords.id, newer));
  const [{ content }] = await server.db.select().from(syncedRecords).where(isNewer);
  await server.db.update(syncedRecords).set({ content: '{"format":2}' }).where(isNewer);

  await laptop.sync();
  expect([laptop.ids(), laptop.obstacle]).toEqual([[damaged], 'appOutdated']);
  await server.db.update(syncedRecords).set({ content }).where(isNewer);
  laptop.restart();
  await laptop.sync();
  expect(laptop.ids()).toContain(newer);
  expect(laptop.storage.items.get(`${member.id}/match/${damaged}`)).toBe('{"cut');
});
