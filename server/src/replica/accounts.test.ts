import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { matchKind } from '@pickleball/core/replica/matchKind';
import { eraseOwner, inheritRecords } from '@pickleball/core/replica/owners';
import { startTestServer } from '../../testing/testServer';
import { useTestServer } from '../../testing/useTestServer';
import { syncAccounts, syncedRecords } from './tables';
import { memoryStorage, OFFLINE, simulateDevice, syncAll } from './testing/simulatedDevice';

const server = useTestServer();

async function guestWithMatches(count: number) {
  const phone = simulateDevice();
  for (let index = 0; index < count; index++) await phone.play(await phone.startMatch(), 'AB'.repeat(20));
  return phone;
}

test('a guest’s records move to the account, even from storage with no room left', async () => {
  const phone = await guestWithMatches(120);
  await phone.startSession();
  const before = await phone.contents();
  phone.storage.capacity = phone.storage.used;

  const member = await server.signIn();
  phone.signIn(member);
  const laptop = simulateDevice(member);
  const listed = async () => (await phone.records.list(matchKind, Infinity)).summaries.length;
  expect(await listed()).toBe(120);
  await syncAll(phone, laptop);
  expect(await listed()).toBe(120);
  expect(await laptop.contents()).toEqual(before);
  expect(laptop.ids('session')).toHaveLength(1);

  phone.storage.capacity = Infinity;
  await phone.sync();
  expect(await phone.contents()).toEqual(before);
  phone.signOut();
  expect([...phone.ids(), ...phone.ids('session')]).toEqual([]);
});

test('a move that was cut short at any write is finished at the next start', async () => {
  const member = await server.signIn();
  const original = await guestWithMatches(101);
  for (let writesAllowed = 0; writesAllowed < 4; writesAllowed++) {
    const storage = memoryStorage();
    await storage.connect().write([...original.storage.items]);
    let writes = 0;
    const disk = storage.connect();
    const write = (...args) => (writes++ < writesAllowed ? disk.write(...args) : new Promise(() => {}));
    const dying = { ...storage, connect: () => ({ ...disk, write }) };
    void simulateDevice(member, { storage: dying }).trySync();
    await expect.poll(() => writes).toBeGreaterThan(writesAllowed);

    const restarted = simulateDevice(member, { storage });
    await restarted.sync();
    expect(await restarted.contents()).toEqual(await original.contents());
    expect([...storage.items.keys()].filter((key) => key.startsWith('guest/match/'))).toEqual([]);
  }
});

test('another member on the device sees and uploads nothing of the first, who loses nothing', async () => {
  const [first, second] = [await server.signIn(), await server.signIn()];
  const phone = simulateDevice(first);
  await phone.play(await phone.startMatch(), 'AA');
  phone.network = OFFLINE;
  await phone.trySync();

  phone.signIn(second);
  await syncAll(phone);
  expect(phone.ids()).toEqual([]);
  expect(await server.db.$count(syncedRecords, eq(syncedRecords.ownerId, second.id))).toBe(0);

  phone.signIn(first);
  const laptop = simulateDevice(first);
  await syncAll(phone, laptop);
  expect(await laptop.scores()).toEqual(['AA']);
});

test('after a restore from a backup, devices upload what it lacks, though another has written since', async () => {
  const member = await server.signIn();
  const [phone, laptop] = [simulateDevice(member), simulateDevice(member)];
  const [kept, deleted] = [await phone.startMatch(), await phone.startMatch()];
  await syncAll(phone, laptop);
  const backup = {
    accounts: await server.db.select().from(syncAccounts).where(eq(syncAccounts.ownerId, member.id)),
    records: await server.db.select().from(syncedRecords).where(eq(syncedRecords.ownerId, member.id)),
  };
  await phone.play(kept, 'A');
  await syncAll(phone, laptop);
  await phone.play(kept, 'A');
  await phone.remove('match', deleted);
  await phone.play(await phone.startMatch(), 'B');
  await phone.sync();

  await server.db.delete(syncAccounts).where(eq(syncAccounts.ownerId, member.id));
  await server.db.insert(syncAccounts).values(backup.accounts);
  await server.db.insert(syncedRecords).values(backup.records);
  const tablet = simulateDevice(member);
  const busy = await tablet.startMatch();
  for (let rally = 0; rally < 6; rally++) await tablet.play(busy, 'B').then(tablet.sync);

  await syncAll(laptop, phone, tablet);
  for (const device of [phone, laptop, tablet]) expect(await device.scores()).toEqual(['AA', 'B', 'BBBBBB']);
});

test('with an empty new database, the same person’s records follow them to their new user id', async () => {
  const member = await server.signIn();
  const [phone, laptop] = [simulateDevice(member), simulateDevice(member)];
  const [kept, deleted] = [await phone.startMatch(), await phone.startMatch()];
  await syncAll(phone, laptop);
  await phone.play(kept, 'AB');
  await phone.remove('match', deleted);
  await phone.sync();

  const replacement = await startTestServer();
  try {
    const stranger = await replacement.signIn();
    phone.signIn(stranger);
    await phone.sync();
    expect(phone.ids()).toEqual([]);

    const returned = await replacement.signIn('Member', member.subject);
    const devices = [laptop, phone, simulateDevice()];
    for (const device of devices) device.signIn(returned);
    await syncAll(...devices);
    for (const device of devices) expect(await device.scores()).toEqual(['AB']);
    expect([...phone.storage.items.keys()].filter((key) => key.startsWith(member.id))).toEqual([]);
  } finally {
    await replacement.close();
  }
});

test('a deleted account’s records wait on its other device until the user has them erased', async () => {
  const member = await server.signIn();
  const laptop = simulateDevice(member);
  await laptop.startMatch();
  await laptop.sync();
  expect((await member.delete('/api/me')).status).toBe(204);
  expect(await server.db.$count(syncedRecords, eq(syncedRecords.ownerId, member.id))).toBe(0);
  expect(await laptop.trySync()).toBe(false);
  expect(laptop.ids()).toHaveLength(1);

  laptop.signIn(await server.signIn('Member', member.subject));
  await laptop.sync();
  expect([laptop.ids(), laptop.status.deletedOwners]).toEqual([[], [member.id]]);
  await eraseOwner(laptop.records, member.id);
  expect([...laptop.storage.items.keys()].filter((key) => key.includes('/match'))).toEqual([]);
});

test('a deleted account’s records join the new account if the user keeps them', async () => {
  const member = await server.signIn();
  const phone = simulateDevice(member);
  await phone.play(await phone.startMatch(), 'AA');
  await phone.sync();
  await member.delete('/api/me');
  await phone.play(await phone.startMatch(), 'B');

  const returned = await server.signIn('Member', member.subject);
  phone.signIn(returned);
  expect(await inheritRecords(phone.records, { from: member.id, to: returned.id })).toBe(true);
  const laptop = simulateDevice(returned);
  await syncAll(phone, laptop);
  expect([await phone.scores(), await laptop.scores()]).toEqual([
    ['AA', 'B'],
    ['AA', 'B'],
  ]);
  expect([...phone.storage.items.keys()].filter((key) => key.startsWith(member.id))).toEqual([]);
});
