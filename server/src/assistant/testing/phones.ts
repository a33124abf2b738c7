import { randomBytes, randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { codeFromBytes, RANDOM_BYTES_PER_CODE } from '@pickleball/core/assistant/code';
import { RELAY_PATH } from '@pickleball/core/assistant/schema';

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
export function connectRecorder(serverUrl: string, key: string = randomUUID()) {
  return connectPhone(serverUrl, { role: 'recorder', key, screen: randomUUID() }, 'seats');
}

/** `greeting` is the side. */
export function connectAssistant(serverUrl: string, code: string, key: string = randomUUID(), options = {}) {
  return connectPhone(serverUrl, { role: 'assistant', key, code, device: 'web' }, 'seated', options);
}

export async function invite(recorder, side = 1, code = newCode()): Promise<string> {
  const answer = await recorder.emitWithAck('seats', { action: 'invite', code, side, matchId: randomUUID() });
  if (answer.refusal) throw new Error(answer.refusal);
  return code;
}

export function hitReport(rallyId: string = randomUUID()) {
  const mark = {
    id: randomUUID(),
    kind: 'hit',
    x: 0.3,
    y: 0.1,
    ts: Date.now(),
    source: 'assistant',
    side: 1,
  };
  return { sentAt: Date.now(), marks: [{ rallyId, mark }] };
}

export function boardUpdate(marks: object[] = [], reply?: object) {
  const serve = {
    type: 'doubles',
    servingTeam: 0,
    serverPlayer: 0,
    receiverPlayer: 2,
    serveSide: 'R',
    firstEndTeam: 0,
  };
  const board = {
    phase: 'play',
    call: '0-0-2',
    names: ['A1', 'A2', 'B1', 'B2'],
    serve,
    rallyId: randomUUID(),
    marks,
  };
  return { sentAt: Date.now(), board, reply };
}

/**
 * A recorder with an assistant at the far end, who may be on another instance. The recorder acknowledges every report,
 * as the app does.
 */
export async function openRoom(recorderUrl: string, assistantUrl = recorderUrl) {
  const keys = { recorder: randomUUID(), assistant: randomUUID() };
  const recorder = await connectRecorder(recorderUrl, keys.recorder);
  const code = await invite(recorder);
  const assistant = await connectAssistant(assistantUrl, code, keys.assistant);
  const arrivals = new Map<string, () => void>();
  recorder.on('report', ({ sentAt, marks }, { side }) => {
    const savedIds = marks.map(({ mark }) => mark.id);
    for (const id of savedIds) arrivals.get(id)?.();
    const reply = { side, reportSentAt: sentAt, heardAt: Date.now(), savedIds };
    recorder.emit(
      'update',
      boardUpdate(
        marks.map(({ mark }) => mark),
        reply,
      ),
    );
  });

  return {
    recorder,
    assistant,
    code,
    keys,
    /** Milliseconds from the assistant sending a hit to the recorder receiving it. Rejects if it is lost. */
    timeTap(patienceMs = 5000): Promise<number> {
      const report = hitReport();
      const { id } = report.marks[0].mark;
      const start = performance.now();
      return new Promise<number>((resolve, reject) => {
        const timer = setTimeout(() => reject(new Error('The tap did not reach the recorder')), patienceMs);
        arrivals.set(id, () => {
          clearTimeout(timer);
          resolve(performance.now() - start);
        });
        assistant.emit('report', report);
      }).finally(() => arrivals.delete(id));
    },
    close() {
      recorder.close();
      assistant.close();
    },
  };
}
