import { seatRequestSchema, UPDATE_SCHEMAS, type SeatAnswer } from '@pickleball/core/relay/schema';
import type { App } from '../http/types';
import type { Recorder } from './identify';
import { guestsIn, recorderIn, recorderTabsIn, sendAway } from './rooms';
import { invite, listSeats, markRoomUsed, vacateSide } from './seats';
import type { RelayServer, RelaySocket } from './socketServer';
import { takeTry } from './tries';

/** An invitation tells whether its code is in use, so an address may make only this share of a member's requests. */
const INVITATION_SHARE = 0.1;
const USE_NOTED_EVERY_MS = 10 * 60_000;

export async function serveRecorder(
  { db, log, settings }: App,
  io: RelayServer,
  socket: RelaySocket,
  { role, room, matchId, address }: Recorder,
): Promise<void> {
  let useNotedAt = 0;
  const isLeading = (): boolean => socket.rooms.has(recorderIn(room));

  /** A room open in two browser tabs must not have two authorities, so the tab that last connected or asked has it. */
  async function lead(): Promise<void> {
    if (isLeading()) return;
    await socket.join(recorderIn(room));
    socket.in(recorderIn(room)).socketsLeave(recorderIn(room));
  }

  async function answerTo(payload: unknown): Promise<SeatAnswer> {
    const request = seatRequestSchema.safeParse(payload).data;
    if (!request) return { refusal: 'invalid' };
    await lead();
    if (request.action === 'remove') sendAway(io, await vacateSide(db, room, request.side));
    if (request.action === 'invite') {
      if (role === 'follower') return { refusal: 'invalid' };
      const allowance = Math.ceil(settings.REQUESTS_PER_MINUTE * INVITATION_SHARE);
      if (!(await takeTry(db, `invite ${address}`, allowance))) return { refusal: 'tooManyTries' };
      const replaced = await invite(db, { ...request, role, room, matchId });
      if (!replaced) return { refusal: 'codeTaken' };
      sendAway(io, replaced);
    }
    const seats = await listSeats(db, room);
    socket.to(recorderTabsIn(room)).emit('seats', seats);
    return { seats };
  }

  /** A recorder sends updates only while it hears a second device, so an update means that both ends are there. */
  function noteUse(): void {
    if (Date.now() - useNotedAt < USE_NOTED_EVERY_MS) return;
    useNotedAt = Date.now();
    markRoomUsed(db, room).catch((err: unknown) => log.error({ err }, 'noting use failed'));
  }

  socket.on('seats', (payload, answer) => {
    if (typeof answer !== 'function') return;
    answerTo(payload).then(
      (outcome) => answer(outcome),
      (err: unknown) => {
        log.error({ err }, 'seat request failed');
        answer({ refusal: 'unavailable' });
      },
    );
  });
  socket.on('update', (payload) => {
    const update = isLeading() && UPDATE_SCHEMAS[role].safeParse(payload).data;
    if (!update) return;
    io.to(guestsIn(room)).emit('update', update);
    noteUse();
  });
  socket.on('disconnecting', () => void (isLeading() && socket.to(recorderTabsIn(room)).emit('vacant')));

  await socket.join(recorderTabsIn(room));
  await lead();
  socket.emit('seats', await listSeats(db, room));
}
