import type { Seat } from '@pickleball/core/assistant/schema';
import type { Database } from '../db/database';
import { listSeats } from './seats';
import type { RelayServer } from './socketServer';

/** socket.io's rooms, which reach a phone on whichever instance it is. */
export const recorderIn = (room: string): string => `recorder ${room}`;
export const assistantsIn = (room: string): string => `assistants ${room}`;
export const holderOf = (code: string): string => `seat ${code}`;

export async function tellSeats(io: RelayServer, db: Database, room: string): Promise<Seat[]> {
  const seats = await listSeats(db, room);
  io.to(recorderIn(room)).emit('seats', seats);
  return seats;
}

/** A phone that is sent away tries to come back, and is refused. */
export function sendAway(io: RelayServer, codes: string[]): void {
  for (const code of codes) io.in(holderOf(code)).disconnectSockets();
}
