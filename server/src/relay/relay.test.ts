import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { CODE_LIFETIME_MS } from '@pickleball/core/relay/schema';
import { useTestServer } from '../../testing/useTestServer';
import { WRONG_CODES_PER_MINUTE } from './admission';
import { sweepSeats } from './seats';
import { seats, tries } from './tables';
import * as phones from './testing/phones';
import { matchUpdate, tapReport, invite, newCode, nextEvent, seatsOf } from './testing/phones';
import { sweepTries } from './tries';

const server = useTestServer({ TRUSTED_PROXIES: '127.0.0.0/8' });
beforeEach(async () => void (await server.db.delete(tries)));

async function closing(opening) {
  const opened = await opening;
  onTestFinished(() => void opened.close());
  return opened;
}
const openRoom = () => closing(phones.openRoom(server.url));
const connectRecorder = (key?) => closing(phones.connectRecorder(server.url, key));
const connectGuest = (code, key?, options?) => closing(phones.connectGuest(server.url, code, key, options));
const setSeat = (code, fields) => server.db.update(seats).set(fields).where(eq(seats.code, code));
const ago = (ms) => new Date(Date.now() - ms);

test('an invited phone takes its side, and the two talk through the relay', async () => {
  const recorder = await connectRecorder();
  const code = await invite(recorder, 0);
  const [open] = await seatsOf(recorder);
  expect(open).toMatchObject({ code, side: 0, device: null });
  expect(open.expiresInMs / CODE_LIFETIME_MS).toBeCloseTo(1, 1);

  const told = nextEvent(recorder, 'seats');
  const guest = await connectGuest(code);
  expect(guest.greeting.side).toBe(0);
  expect(await told).toMatchObject([{ code, side: 0, device: 'web' }]);

  const report = tapReport();
  const heard = new Promise((resolve) => recorder.once('report', (...payload) => resolve(payload)));
  guest.emit('report', report);
  expect(await heard).toEqual([report, { side: 0, code }]);

  const update = matchUpdate();
  recorder.emit('update', update);
  expect(await nextEvent(guest, 'update')).toEqual(update);
});

test('messages stay in their room, and a guest cannot act as the recorder', async () => {
  const [room, other] = [await openRoom(), await openRoom()];
  const overheard = [];
  for (const socket of [other.recorder, other.guest])
    socket.on('report', (m) => overheard.push(m)).on('update', (m) => overheard.push(m));
  other.guest.emit('update', matchUpdate());
  other.guest.emit('seats', { action: 'remove', side: 1 }, (answer) => overheard.push(answer));
  const acknowledged = nextEvent(room.guest, 'update');
  await room.timeTap();
  await acknowledged;
  expect(await seatsOf(other.recorder)).toMatchObject([{ device: 'web' }]);
  expect(overheard).toEqual([]);
});

test('expiry stops joining, but not a link already made', async () => {
  const room = await openRoom();
  const unused = await invite(room.recorder, 0);
  await expect(connectGuest(room.code)).rejects.toThrow('codeTaken');
  for (const code of [unused, room.code]) await setSeat(code, { expiresAt: ago(1) });

  await expect(connectGuest(unused)).rejects.toThrow('codeExpired');
  await expect(connectGuest(room.code)).rejects.toThrow('codeExpired');
  await room.timeTap();
  expect((await connectGuest(room.code, room.keys.guest)).greeting.side).toBe(1);
  expect((await connectRecorder(room.keys.recorder)).greeting).toMatchObject([
    { code: room.code, device: 'web' },
  ]);
});

test('of phones that race for one code, one gets it', async () => {
  const code = await invite(await connectRecorder());
  const outcomes = await Promise.allSettled([1, 2, 3, 4].map(() => connectGuest(code)));
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('a new code ends the old one, a repeated request changes nothing, and no room takes a code in use', async () => {
  const recorder = await connectRecorder();
  const old = await invite(recorder);
  const code = await invite(recorder);
  await expect(connectGuest(old)).rejects.toThrow('codeExpired');
  await connectGuest(code);
  await invite(recorder, 1, code);
  await expect(invite(await connectRecorder(), 1, code)).rejects.toThrow('codeTaken');
  expect(await seatsOf(recorder)).toMatchObject([{ code, device: 'web' }]);
});

test('a removed guest is cut off and cannot return, and one that leaves frees its seat', async () => {
  const room = await openRoom();
  const cutOff = nextEvent(room.guest, 'disconnect');
  expect(await room.recorder.emitWithAck('seats', { action: 'remove', side: 1 })).toEqual({ seats: [] });
  await cutOff;
  await expect(connectGuest(room.code, room.keys.guest)).rejects.toThrow('codeExpired');

  (await connectGuest(await invite(room.recorder))).emit('leave');
  await expect.poll(() => seatsOf(room.recorder), { timeout: 15_000 }).toEqual([]);
});

test('a guest frees its seat when its leaving and its disconnection arrive together', async () => {
  const recorder = await connectRecorder();
  const guest = await connectGuest(await invite(recorder));
  const wire = guest.io.engine.transport.ws._socket;
  wire.cork();
  guest.emit('leave').close();
  setTimeout(() => wire.uncork(), 50);
  await expect.poll(() => seatsOf(recorder), { timeout: 15_000 }).toEqual([]);
});

test('a second tab takes the room over, and the first gets it back when that one closes', async () => {
  const room = await openRoom();
  const heardByFirst = [];
  room.recorder.on('report', (report) => heardByFirst.push(report));
  const tab = await connectRecorder(room.keys.recorder);
  room.guest.emit('report', tapReport());
  expect((await nextEvent(tab, 'report')).events).toHaveLength(1);

  const [shown, update] = [nextEvent(room.guest, 'update'), matchUpdate(2)];
  room.recorder.emit('update', matchUpdate());
  // A request that is refused takes nothing over, and its answer comes after the update was dealt with.
  await room.recorder.emitWithAck('seats', {});
  tab.emit('update', update);
  expect(await shown).toEqual(update);
  expect(heardByFirst).toEqual([]);

  tab.close();
  await nextEvent(room.recorder, 'vacant');
  await seatsOf(room.recorder);
  await room.timeTap();
});

test('wrong guesses are limited by address, even sent at once, and the limit passes', async () => {
  const room = await openRoom();
  const code = await invite(room.recorder, 0);
  const from = (forwarded) => ({ extraHeaders: { 'x-forwarded-for': forwarded } });
  // Only the hop that the trusted proxy added counts.
  const guesses = Array.from({ length: WRONG_CODES_PER_MINUTE + 5 }, (_, index) =>
    connectGuest(newCode(), undefined, from(`198.51.100.${index}, 203.0.113.7`)).catch(
      ({ message }) => message,
    ),
  );
  expect((await Promise.all(guesses)).sort()).toEqual([
    ...Array(WRONG_CODES_PER_MINUTE).fill('codeUnknown'),
    ...Array(5).fill('tooManyTries'),
  ]);
  await expect(connectGuest(code, undefined, from('203.0.113.7'))).rejects.toThrow('tooManyTries');
  await expect(connectGuest(newCode(), undefined, from('203.0.113.8'))).rejects.toThrow('codeUnknown');
  await connectGuest(room.code, room.keys.guest, from('203.0.113.7'));

  await server.db.update(tries).set({ since: ago(61_000) });
  expect((await connectGuest(code, undefined, from('203.0.113.7'))).greeting.side).toBe(0);
});

test('right codes and late ones from one network are not guesses, even sent at once', async () => {
  const codes = [];
  for (let court = 0; court < 2 * WRONG_CODES_PER_MINUTE; court++)
    codes.push(await invite(await connectRecorder()));
  const joinAll = () =>
    Promise.all(
      codes.map((code) =>
        connectGuest(code).then(
          () => 'seated',
          ({ message }) => message,
        ),
      ),
    );
  expect(await joinAll()).toEqual(codes.map(() => 'seated'));
  for (const code of codes) await setSeat(code, { expiresAt: ago(1) });
  expect(await joinAll()).toEqual(codes.map(() => 'codeExpired'));
});

test('rooms unused for a day and old counts are swept', async () => {
  const [old, recent] = [await openRoom(), await openRoom()];
  await setSeat(old.code, { usedAt: ago(25 * 3_600_000) });
  await server.db.update(tries).set({ since: ago(61_000) });
  await Promise.all([sweepSeats(server.db), sweepTries(server.db)]);
  expect(await server.db.select().from(tries)).toEqual([]);
  await expect(connectGuest(old.code, old.keys.guest)).rejects.toThrow('codeUnknown');
  await connectGuest(recent.code, recent.keys.guest);
});

test('seeded malformed payloads on every event are dropped or refused, and the room works on', async () => {
  const junk = fc.oneof(
    fc.jsonValue({ maxDepth: 3, stringUnit: 'binary' }),
    fc.constantFrom('\0', '\ud800', 1e308, -1, 2 ** 53, 'x'.repeat(5000), Buffer.from('bytes'), undefined),
  );
  const pathsIn = (value) =>
    value && typeof value === 'object'
      ? Object.entries(value).flatMap(([key, inner]) => [
          [key],
          ...pathsIn(inner).map((path) => [key, ...path]),
        ])
      : [];
  const replaced = (value, [key, ...rest], inner) =>
    Object.assign(structuredClone(value), { [key]: rest.length ? replaced(value[key], rest, inner) : inner });
  const samples = (valid, numRuns = 80) =>
    fc.sample(
      fc.oneof(
        junk,
        fc
          .tuple(fc.constantFrom(...pathsIn(valid)), junk)
          .map(([path, inner]) => replaced(valid, path, inner)),
      ),
      { seed: 7, numRuns },
    );

  const room = await openRoom();
  for (const valid of [
    { host: { role: 'remote', key: randomUUID() } },
    { join: { role: 'remote', key: randomUUID(), code: 'ABCDEF', device: 'web' } },
  ])
    for (const auth of samples(valid, 25).filter((each) => each?.constructor === Object))
      await expect(phones.connectPhone(server.url, auth, 'connect')).rejects.toThrow('invalid');

  const request = { action: 'invite', code: newCode(), side: 0 };
  for (const payload of samples(request)) {
    room.recorder.emit('seats', payload, payload);
    expect((await room.recorder.emitWithAck('seats', payload)).refusal).not.toBe('unavailable');
  }
  const leaver = await connectGuest(await invite(room.recorder, 0));
  for (const payload of [...samples(tapReport()), ...samples(matchUpdate(2))]) {
    for (const event of ['report', 'update', 'seats', 'error', 'unknown'])
      for (const socket of [room.recorder, room.guest]) socket.emit(event, payload);
    for (const socket of [room.recorder, leaver]) socket.emit('leave', payload);
  }
  await room.timeTap(60_000);
  expect((await server.guest.get('/health')).status).toBe(200);
});

test('the relay speaks WebSocket only', async () => {
  expect((await server.guest.get('/api/assist/?EIO=4&transport=polling')).status).toBe(400);
});
