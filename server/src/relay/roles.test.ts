import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { PASS_PATTERN } from '@pickleball/core/relay/code';
import { ROLES } from '@pickleball/core/relay/roles';
import { useTestServer } from '../../testing/useTestServer';
import { WRONG_CODES_PER_MINUTE } from './admission';
import { seats, tries } from './tables';
import { MESSAGE_ACCESS } from './testing/accessRows';
import { connectPhone, invite, matchUpdate, newCode, nextEvent, reportOf, seatsOf } from './testing/phones';

const HOUR_MS = 3_600_000;
const server = useTestServer();

async function connect(auth) {
  const socket = await connectPhone(server.url, auth, auth.host ? 'seats' : 'seated');
  onTestFinished(() => void socket.close());
  return socket;
}
const host = (role, more = {}) => connect({ host: { role, key: randomUUID(), ...more } });
const join = (role, code, more = {}) =>
  connect({ join: { role, code, key: randomUUID(), device: 'web', ...more } });
const setSeat = (code, fields) => server.db.update(seats).set(fields).where(eq(seats.code, code));
const ago = (ms) => new Date(Date.now() - ms);

async function openRoom(role) {
  const member = { token: (await server.signIn('Owner')).token, matchId: randomUUID() };
  const recorder = await host(role, member);
  const code = role === 'follower' ? member.matchId : await invite(recorder, 0);
  return { recorder, code, guest: await join(role, code, member) };
}

/** The server has read all that a socket sent once it answers the socket's goodbye. */
async function sendLast(socket, ...message) {
  const closed = nextEvent(socket.io.engine.transport.ws, 'close');
  socket.emit(...message);
  await new Promise((resolve) => setTimeout(resolve, 50));
  socket.close();
  await closed;
}

test.each(Object.keys(ROLES))('the %s can send only what the access table allows', async (role) => {
  const { recorder, guest } = await openRoom(role);
  const worked = new Set();
  recorder.on('report', ({ stamp }) => stamp && worked.add('report'));
  guest.on('update', () => worked.add('update'));
  const seatCount = (await seatsOf(recorder)).length;

  guest.emit('update', matchUpdate());
  guest.emit('seats', { action: 'list' }, () => worked.add('seats'));
  guest.emit('report', reportOf());
  if (MESSAGE_ACCESS.report.includes(role))
    await expect.poll(() => worked, { timeout: 15_000 }).toContain('report');
  await sendLast(guest, 'leave');

  const allowed = Object.keys(MESSAGE_ACCESS).filter((message) => MESSAGE_ACCESS[message].includes(role));
  const outcome = async () => [...worked, ...((await seatsOf(recorder)).length < seatCount ? ['leave'] : [])];
  await expect.poll(outcome, { timeout: 15_000 }).toEqual(allowed);
});

test("a code or a pass opens only its own role, and a follower cannot send a remote's tap", async () => {
  const display = await openRoom('display');
  await expect(join('remote', display.code)).rejects.toThrow('display');
  await expect(join('remote', display.guest.greeting.code)).rejects.toThrow('invalid');
  await expect(join('display', await invite(await host('remote')))).rejects.toThrow('remote');

  const { recorder, guest } = await openRoom('follower');
  const takeOver = reportOf({ takeOverOn: randomUUID() });
  guest.emit('report', reportOf({ answers: '', button: 0 })).emit('report', takeOver);
  expect(await nextEvent(recorder, 'report')).toEqual(takeOver);
});

test("a member's match is followed by that member alone", async () => {
  const { recorder, guest, code } = await openRoom('follower');
  await expect(join('follower', code, { token: 'none' })).rejects.toThrow('removed');
  await expect(host('follower', { token: 'none', matchId: code })).rejects.toThrow('removed');

  const { token } = await server.signIn('Stranger');
  const strangerSees = nextEvent(await join('follower', code, { token }), 'update');
  const strangersRecorder = await host('follower', { token, matchId: code });
  const [owners, strangers] = [matchUpdate(2), matchUpdate(4)];
  recorder.emit('update', owners);
  expect(await nextEvent(guest, 'update')).toEqual(owners);
  strangersRecorder.emit('update', strangers);
  expect(await strangerSees).toEqual(strangers);
});

test("a display's link outlasts its codes, serves many, and stops when the recorder ends it", async () => {
  const { recorder, guest, code } = await openRoom('display');
  const pass = guest.greeting.code;
  expect(pass).toMatch(PASS_PATTERN);
  expect((await join('display', code)).greeting.code).toBe(pass);
  await setSeat(code, { expiresAt: ago(1) });
  await expect(join('display', code)).rejects.toThrow('codeExpired');

  const displays = [guest, await join('display', pass), await join('display', await invite(recorder, 0))];
  expect(await seatsOf(recorder)).toMatchObject([{ pass }]);
  const update = matchUpdate(2);
  recorder.on('report', () => recorder.emit('update', update));
  for (const shown of displays.map((each) => nextEvent(each, 'update'))) expect(await shown).toEqual(update);

  const cutOff = Promise.all(displays.map((each) => nextEvent(each, 'disconnect')));
  await recorder.emitWithAck('seats', { action: 'remove', side: 0 });
  await cutOff;
  await invite(recorder, 0);
  await expect(join('display', pass)).rejects.toThrow('removed');
});

test("a display's link ends after a day in which nothing was shown on it", async () => {
  const { recorder, guest, code } = await openRoom('display');
  const usedAt = async () => (await server.db.select().from(seats).where(eq(seats.code, code)))[0].usedAt;
  const earlier = ago(23 * HOUR_MS);
  await setSeat(code, { usedAt: earlier });
  await join('display', guest.greeting.code);
  await seatsOf(recorder);
  expect(await usedAt()).toEqual(earlier);
  recorder.emit('update', matchUpdate());
  await expect.poll(usedAt, { timeout: 15_000 }).not.toEqual(earlier);

  await setSeat(code, { usedAt: ago(25 * HOUR_MS) });
  await expect(join('display', guest.greeting.code)).rejects.toThrow('removed');
  expect(await seatsOf(recorder)).toEqual([]);
});

test("guesses at a display's code are limited like any other", async () => {
  onTestFinished(async () => void (await server.db.delete(tries)));
  for (let guess = 0; guess < WRONG_CODES_PER_MINUTE; guess++)
    await expect(join('display', newCode())).rejects.toThrow('codeUnknown');
  await expect(join('display', await invite(await host('display'), 0))).rejects.toThrow('tooManyTries');
});
