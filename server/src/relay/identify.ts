import type { Role } from '@pickleball/core/relay/roles';
import { handshakeSchema, type Refusal, type SeatName } from '@pickleball/core/relay/schema';
import { memberOfToken } from '../account/auth/tokens';
import type { Database } from '../db/database';
import { admitDisplay, takeSeat } from './admission';
import { hashKey } from './seats';

export interface Recorder {
  isRecorder: true;
  /** The role of the devices that its room is for. */
  role: Role;
  room: string;
  matchId: string | undefined;
  address: string;
}

/** A second device, with the code that it comes back with. */
export interface Guest extends SeatName {
  isRecorder: false;
  role: Role;
  room: string;
}

export type Caller = Recorder | Guest;

/** Only the member's own devices arrive at the same name. */
async function memberRoom(db: Database, token: string, matchId: string): Promise<string | null> {
  const member = await memberOfToken(db, token);
  return member && hashKey(`follower ${member.id} ${matchId}`);
}

export async function identify(db: Database, auth: unknown, address: string): Promise<Caller | Refusal> {
  const handshake = handshakeSchema.safeParse(auth).data;
  if (!handshake) return 'invalid';
  if ('host' in handshake) {
    const { host } = handshake;
    const room =
      host.role === 'follower'
        ? await memberRoom(db, host.token, host.matchId)
        : hashKey(`${host.role} ${host.key}`);
    return room ? { isRecorder: true, role: host.role, room, matchId: host.matchId, address } : 'removed';
  }
  const { join } = handshake;
  if (join.role === 'follower') {
    const room = await memberRoom(db, join.token, join.code);
    return room ? { isRecorder: false, role: join.role, room, side: 0, code: join.code } : 'removed';
  }
  const place =
    join.role === 'display' ? await admitDisplay(db, join.code, address) : await takeSeat(db, join, address);
  return typeof place === 'string' ? place : { isRecorder: false, role: join.role, ...place };
}
