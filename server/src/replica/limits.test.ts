import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { SYNC_LIMITS } from '@pickleball/core/replica/schema';
import type { RallyEvent } from '@pickleball/core/scoring/types';
import { useTestServer } from '../../testing/useTestServer';
import { syncAccounts } from './tables';
import { newMatch, syncRequest, uploadOf } from './testing/records';
import { OFFLINE, ONLINE, simulateDevice, syncAll } from './testing/simulatedDevice';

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

test('a long history reaches a new device newest first, and after a restart nothing travels again', async () => {
  const member = await server.signIn();
  const [phone, laptop] = [1, 2].map(() => simulateDevice(member));
  // Uploaded in no order of time, as format 1 did.
  const ages = Array.from({ length: 300 }, (_, index) => (index * 7) % 300);
  const history = ages.map((age) => uploadOf(newMatch({ createdAt: 1e12 - age, updatedAt: 1e12 - age })));
  while (history.length > 0) await member.post('/api/sync', syncRequest(history.splice(0, 100)));

  laptop.network = OFFLINE;
  await laptop.trySync();
  expect(laptop.status.history).toBe('failed');
  laptop.network = (send) => ((laptop.network = OFFLINE), send());
  await laptop.trySync();
  const fetchedAges = (await laptop.contents()).map(({ createdAt }) => 1e12 - createdAt);
  expect(fetchedAges.sort((a, b) => a - b)).toEqual([...Array(100).keys()]);
  expect(laptop.status.history).toBe('failed');

  await phone.sync();
  await phone.play((await phone.contents()).find(({ createdAt }) => createdAt === 1e12 - 250).id, 'A');
  for (let game = 0; game < 60; game++) await phone.startMatch({ mode: 'analysis', log: timedLog(60, 16) });
  await phone.sync();
  laptop.restart();
  laptop.network = ONLINE;
  await laptop.sync();
  expect(await laptop.contents()).toEqual(await phone.contents());
  expect([laptop.ids().length, laptop.status.history]).toEqual([360, 'complete']);

  for (const device of [phone, laptop]) {
    const traffic = [];
    device.restart();
    device.network = (send, { uploads }) =>
      send().then((answer) => (traffic.push([uploads, answer.changes]), answer));
    await device.sync();
    expect(traffic).toEqual([[[], []]]);
  }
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
  expect([await phone.scores(), phone.status.obstacle]).toEqual([[''], 'storageFull']);

  phone.restart();
  phone.storage.capacity = Infinity;
  await syncAll(phone, laptop);
  expect([await phone.scores(), phone.status.obstacle]).toEqual([['AAA', 'B'], null]);
});

test('a full device keeps its live match and what it fetched as soon as a deletion makes room', async () => {
  const member = await server.signIn();
  const [phone, laptop] = [simulateDevice(member), simulateDevice(member)];
  const [old, live] = [await phone.startMatch({ log: timedLog(400) }), await phone.startMatch()];
  await phone.sync();
  phone.storage.capacity = phone.storage.used;
  await laptop.play(await laptop.startMatch(), 'B');
  await syncAll(laptop, phone);
  for (const winner of 'AAA') await phone.tap(live, winner);
  expect(phone.records.isUnsaved('match', live)).toBe(true);

  await phone.remove('match', old);
  expect([await phone.scores(), phone.records.isUnsaved('match')]).toEqual([['AAA', 'B'], false]);
  phone.restart();
  await syncAll(phone, laptop);
  expect(await laptop.scores()).toEqual(['AAA', 'B']);
});
