import { createHash, randomBytes } from 'node:crypto';
import { and, eq, gt, isNotNull, ne, not, or, sql, type SQL } from 'drizzle-orm';
import { CODE_LIFETIME_MS, type InvitedRole, type Seat } from '@pickleball/core/relay/schema';
import type { Database } from '../db/database';
import { seats } from './tables';

const IDLE_ROOM_MS = 24 * 3_600_000;
const BYTES_PER_PASS = 16;

export type Place = Pick<typeof seats.$inferSelect, 'room' | 'side' | 'code'>;
export const PLACE = { room: seats.room, side: seats.side, code: seats.code };

/** Keys are stored and broadcast only as hashes. */
export function hashKey(key: string): string {
  return createHash('sha256').update(key).digest('base64url');
}

export function isInUse(): SQL {
  return gt(seats.usedAt, new Date(Date.now() - IDLE_ROOM_MS));
}

function isCurrentIn(room: string): SQL | undefined {
  return and(
    eq(seats.room, room),
    isInUse(),
    or(isNotNull(seats.holder), isNotNull(seats.pass), gt(seats.expiresAt, new Date())),
  );
}

export async function listSeats(db: Database, room: string): Promise<Seat[]> {
  const rows = await db.select().from(seats).where(isCurrentIn(room)).orderBy(seats.side);
  return rows.map(({ side, code, device, pass, expiresAt }) => ({
    side,
    code,
    device,
    pass,
    expiresInMs: Math.max(0, expiresAt.getTime() - Date.now()),
  }));
}

/** Ends the invitations and links that `which` picks out of the room, and returns them. */
function vacate(db: Database, room: string, which: SQL | undefined): Promise<Place[]> {
  return db
    .update(seats)
    .set({ holder: null, pass: null, device: null, expiresAt: new Date(0) })
    .where(and(isCurrentIn(room), which))
    .returning(PLACE);
}

export function vacateSide(db: Database, room: string, side: Seat['side']): Promise<Place[]> {
  return vacate(db, room, eq(seats.side, side));
}

export function vacatePlace(db: Database, { room, code }: Place): Promise<Place[]> {
  return vacate(db, room, eq(seats.code, code));
}

/** A new code for displays keeps their link. */
async function passFor(db: Database, room: string): Promise<string> {
  const [current] = await listSeats(db, room);
  return current?.pass ?? randomBytes(BYTES_PER_PASS).toString('base64url');
}

/** Replaces whatever the side had, and returns the places that this ended. Null when the code is another room's. */
export function invite(
  db: Database,
  invitation: Place & { role: InvitedRole; matchId: string | undefined },
): Promise<Place[] | null> {
  const { room, side, code, role, matchId } = invitation;
  return db.transaction(async (tx) => {
    // Two invitations at once would each end the other, or neither.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${room}))`);
    const expiresAt = new Date(Date.now() + CODE_LIFETIME_MS);
    const pass = role === 'display' ? await passFor(tx, room) : null;
    const added = await tx
      .insert(seats)
      .values({ room, side, code, role, matchId, pass, expiresAt })
      .onConflictDoNothing()
      .returning(PLACE);
    if (added.length > 0) {
      const replaced = await vacate(tx, room, and(eq(seats.side, side), ne(seats.code, code)));
      return pass ? [] : replaced;
    }
    const [holder] = await tx.select(PLACE).from(seats).where(eq(seats.code, code));
    return holder?.room === room ? [] : null;
  });
}

export async function markRoomUsed(db: Database, room: string): Promise<void> {
  await db.update(seats).set({ usedAt: new Date() }).where(isCurrentIn(room));
}

export function sweepSeats(db: Database): Promise<Place[]> {
  return db.delete(seats).where(not(isInUse())).returning(PLACE);
}
