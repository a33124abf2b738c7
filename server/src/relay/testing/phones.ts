import { randomBytes, randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { codeFromBytes, RANDOM_BYTES_PER_CODE } from '@pickleball/core/relay/code';
import { RELAY_PATH } from '@pickleball/core/relay/schema';
import { packMatch } from '@pickleball/core/scoring/schema';
import { DOUBLES, rallies } from '@pickleball/core/scoring/testing/fixtures';

export const newCode = () => codeFromBytes(randomBytes(RANDOM_BYTES_PER_CODE));

export function nextEvent(socket, event: string) {
  return new Promise((resolve) => socket.once(event, resolve));
}

/** Resolves once the relay has sent `readyEvent`, or rejects with its refusal as the message. */
export async function connectPhone(serverUrl: string, auth: object, readyEvent: string, options = {}) {
  const socket = io(serverUrl, {
    path: RELAY_PATH,
    transports: ['websocket'],
    forceNew: true,
    auth,
    ...options,
  });
  const greeting = await new Promise((resolve, reject) => {
    socket.once(readyEvent, resolve).once('connect_error', reject);
  }).catch((error) => {
    socket.close();
    throw error;
  });
  return Object.assign(socket, { greeting });
}

/** `greeting` is the room's seats. */
export function connectRecorder(serverUrl: string, key: string = randomUUID(), role = 'remote') {
  return connectPhone(serverUrl, { host: { role, key } }, 'seats');
}

/** A remote, unless `options` names another role. `greeting` is its side and the code to come back with. */
export function connectGuest(
  serverUrl: string,
  code: string,
  key: string = randomUUID(),
  { role = 'remote', ...options } = {},
) {
  return connectPhone(serverUrl, { join: { role, key, code, device: 'web' } }, 'seated', options);
}

export async function invite(recorder, side = 1, code = newCode()): Promise<string> {
  const answer = await recorder.emitWithAck('seats', { action: 'invite', code, side });
  if (answer.refusal) throw new Error(answer.refusal);
  return code;
}

export async function seatsOf(recorder) {
  return (await recorder.emitWithAck('seats', { action: 'list' })).seats;
}

export function reportOf(...events: object[]) {
  return {
    stamp: { sender: randomUUID(), sentAt: Date.now() },
    events: events.map((event) => ({ id: randomUUID(), at: Date.now(), event })),
  };
}

export const tapReport = () => reportOf({ answers: 'some score', button: 0 });

/** The teams win in turn, so the game never ends. */
export function matchUpdate(rallyCount = 0) {
  const match = packMatch({
    id: randomUUID(),
    createdAt: 0,
    updatedAt: 0,
    setup: { ...DOUBLES, scoring: 'rally' },
    mode: 'score',
    players: [1, 2, 3, 4].map((number) => ({ name: `Player ${number}` })),
    log: rallies('AB'.repeat(rallyCount / 2)).map((rally, index) => ({ ...rally, at: index * 20_000 })),
  });
  return { sentAt: Date.now(), view: { match } };
}

/** A recorder with a second phone, which may be on another instance. It acknowledges every report, as the app does. */
export async function openRoom(recorderUrl: string, guestUrl = recorderUrl) {
  const keys = { recorder: randomUUID(), guest: randomUUID() };
  const recorder = await connectRecorder(recorderUrl, keys.recorder);
  const code = await invite(recorder);
  const guest = await connectGuest(guestUrl, code, keys.guest);
  const update = matchUpdate(40);
  const arrivals = new Map<string, () => void>();
  recorder.on('report', ({ stamp, events }) => {
    const savedIds = events.map(({ id }) => id);
    for (const id of savedIds) arrivals.get(id)?.();
    recorder.emit('update', { ...update, reply: { ...stamp, heardAt: Date.now(), savedIds } });
  });

  return {
    recorder,
    guest,
    code,
    keys,
    /** Milliseconds from the second phone sending a tap to the recorder receiving it. Rejects if it is lost. */
    timeTap(patienceMs = 5000): Promise<number> {
      const report = tapReport();
      const { id } = report.events[0];
      const start = performance.now();
      return new Promise<number>((resolve, reject) => {
        const timer = setTimeout(() => reject(new Error('The tap did not reach the recorder')), patienceMs);
        arrivals.set(id, () => {
          clearTimeout(timer);
          resolve(performance.now() - start);
        });
        guest.emit('report', report);
      }).finally(() => arrivals.delete(id));
    },
    close() {
      recorder.close();
      guest.close();
    },
  };
}
