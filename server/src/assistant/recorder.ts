import { seatRequestSchema, updateSchema, type SeatAnswer } from '@pickleball/core/assistant/schema';
import type { App } from '../http/types';
import { assistantsIn, recorderIn, sendAway } from './rooms';
import { invite, listSeats, markRoomUsed, vacateSide } from './seats';
import type { Caller, RelayServer, RelaySocket } from './socketServer';
import { takeTry } from './tries';

/** An invitation tells whether its code is in use, so an address may make only this share of a member's requests. */
const INVITATION_SHARE = 0.1;

export async function serveRecorder(
  { db, log, settings }: App,
  io: RelayServer,
  socket: RelaySocket,
  { room, screen, address }: Extract<Caller, { role: 'recorder' }>,
): Promise<void> {
  async function answerTo(payload: unknown): Promise<SeatAnswer> {
    const request = seatRequestSchema.safeParse(payload).data;
    if (!request) return { refusal: 'invalid' };
    if (request.action === 'remove') sendAway(io, await vacateSide(db, room, request.side));
    if (request.action === 'invite') {
      const allowance = Math.ceil(settings.REQUESTS_PER_MINUTE * INVITATION_SHARE);
      if (!(await takeTry(db, `invite ${address}`, allowance))) return { refusal: 'tooManyTries' };
      const replaced = await invite(db, { ...request, room });
      if (!replaced) return { refusal: 'codeTaken' };
      sendAway(io, replaced);
    }
    return { seats: await listSeats(db, room) };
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
    const update = updateSchema.safeParse(payload).data;
    if (update) io.to(assistantsIn(room)).emit('update', update);
  });

  await socket.join([recorderIn(room), screen]);
  // A match open in two browser tabs must not have two authorities, so the later tab takes over.
  io.in(recorderIn(room)).except(screen).disconnectSockets();
  await markRoomUsed(db, room);
  socket.emit('seats', await listSeats(db, room));
}
