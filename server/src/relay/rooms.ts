import type { Seat } from '@pickleball/core/relay/schema';
import type { Database } from '../db/database';
import { listSeats, type Place } from './seats';
import type { RelayServer } from './socketServer';

/** socket.io's rooms, which reach a device on whichever instance it is. */
export const recorderIn = (room: string): string => `recorder ${room}`;
export const recorderTabsIn = (room: string): string => `tabs ${room}`;
export const guestsIn = (room: string): string => `guests ${room}`;
export const displaysIn = (room: string): string => `displays ${room}`;
export const holderOf = (code: string): string => `seat ${code}`;

export async function tellSeats(io: RelayServer, db: Database, room: string): Promise<Seat[]> {
  const seats = await listSeats(db, room);
  io.to(recorderTabsIn(room)).emit('seats', seats);
  return seats;
}

/** A device that is sent away tries to come back, and is refused unless its link still holds. */
export function sendAway(io: RelayServer, places: Place[]): void {
  for (const { room, code } of places) io.in([holderOf(code), displaysIn(room)]).disconnectSockets();
}
