import { reportSchema } from '@pickleball/core/assistant/schema';
import type { App } from '../http/types';
import { assistantsIn, holderOf, recorderIn, sendAway, tellSeats } from './rooms';
import { vacatePlace, type Place } from './seats';
import type { RelayServer, RelaySocket } from './socketServer';

export async function serveAssistant(
  { db, log }: App,
  io: RelayServer,
  socket: RelaySocket,
  place: Place,
): Promise<void> {
  const { room, side, code } = place;

  async function leave(): Promise<void> {
    sendAway(io, await vacatePlace(db, place));
    await tellSeats(io, db, room);
  }

  socket.on('report', (payload) => {
    const report = reportSchema.safeParse(payload).data;
    if (report) io.to(recorderIn(room)).emit('report', report, { side, code });
  });
  // The phone closes as it leaves, and socket.io drops such a last event before it reaches a named listener.
  socket.onAny(function hearLeaving(event: string) {
    if (event !== 'leave') return;
    socket.offAny(hearLeaving);
    leave().catch((err: unknown) => log.error({ err }, 'leaving failed'));
  });

  await socket.join([assistantsIn(room), holderOf(code)]);
  const seats = await tellSeats(io, db, room);
  // It may have been removed between the handshake and now, when it could not yet be reached.
  if (seats.some((seat) => seat.code === code)) socket.emit('seated', side);
  else socket.disconnect();
}
