import { createHash } from 'node:crypto';
import { and, eq, gt, isNotNull, isNull, lt, ne, or, sql, type SQL } from 'drizzle-orm';
import { CODE_LIFETIME_MS, type Device, type Refusal, type Seat } from '@pickleball/core/assistant/schema';
import type { Database } from '../db/database';
import { assistSessions } from './tables';
import { returnTry, takeTry } from './tries';

export const WRONG_CODES_PER_MINUTE = 10;
const IDLE_ROOM_MS = 24 * 3_600_000;

export type Place = Pick<typeof assistSessions.$inferSelect, 'room' | 'side' | 'code'>;
const PLACE = { room: assistSessions.room, side: assistSessions.side, code: assistSessions.code };

/** Keys are stored and broadcast only as hashes. */
export function hashKey(key: string): string {
  return createHash('sha256').update(key).digest('base64url');
}

function isCurrentIn(room: string): SQL | undefined {
  return and(
    eq(assistSessions.room, room),
    or(isNotNull(assistSessions.assistant), gt(assistSessions.expiresAt, new Date())),
  );
}

export async function listSeats(db: Database, room: string): Promise<Seat[]> {
  const rows = await db.select().from(assistSessions).where(isCurrentIn(room)).orderBy(assistSessions.side);
  return rows.map(({ side, code, device, expiresAt }) => ({
    side,
    code,
    device,
    expiresInMs: Math.max(0, expiresAt.getTime() - Date.now()),
  }));
}

/** Ends the invitations and links that `which` picks out of the room, and returns their codes. */
async function vacate(db: Database, room: string, which: SQL | undefined): Promise<string[]> {
  const rows = await db
    .update(assistSessions)
    .set({ assistant: null, device: null, expiresAt: new Date(0) })
    .where(and(isCurrentIn(room), which))
    .returning(PLACE);
  return rows.map(({ code }) => code);
}

export function vacateSide(db: Database, room: string, side: Seat['side']): Promise<string[]> {
  return vacate(db, room, eq(assistSessions.side, side));
}

export function vacatePlace(db: Database, { room, code }: Place): Promise<string[]> {
  return vacate(db, room, eq(assistSessions.code, code));
}

/** Replaces whatever the side had, and returns the codes that this ended. Null when the code is another room's. */
export function invite(db: Database, place: Place & { matchId: string }): Promise<string[] | null> {
  const { room, side, code, matchId } = place;
  return db.transaction(async (tx) => {
    // Two invitations at once would each end the other, or neither.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${room}))`);
    const expiresAt = new Date(Date.now() + CODE_LIFETIME_MS);
    const added = await tx
      .insert(assistSessions)
      .values({ room, side, code, matchId, expiresAt })
      .onConflictDoNothing()
      .returning(PLACE);
    if (added.length > 0)
      return vacate(tx, room, and(eq(assistSessions.side, side), ne(assistSessions.code, code)));
    const [holder] = await tx.select(PLACE).from(assistSessions).where(eq(assistSessions.code, code));
    return holder?.room === room ? [] : null;
  });
}

/** Takes the code's seat, or returns to it. Neither expiry nor the limit on guesses stops a return. */
export async function takeSeat(
  db: Database,
  { code, key, device }: { code: string; key: string; device: Device },
  address: string,
): Promise<Place | Refusal> {
  const assistant = hashKey(key);
  const isCode = eq(assistSessions.code, code);
  const isOwn = eq(assistSessions.assistant, assistant);
  const sit = async (tx: Database, isAllowed: SQL | undefined): Promise<Place | undefined> => {
    const changes = { assistant, device, usedAt: new Date() };
    return (await tx.update(assistSessions).set(changes).where(and(isCode, isAllowed)).returning(PLACE))[0];
  };

  const own = await sit(db, isOwn);
  if (own) return own;
  const guesser = `guess ${address}`;
  // The try stays locked until it is kept or returned, so right codes from one network never count against each other.
  return db.transaction(async (tx) => {
    if (!(await takeTry(tx, guesser, WRONG_CODES_PER_MINUTE))) return 'tooManyTries';
    const [seat] = await tx.select().from(assistSessions).where(isCode);
    if (!seat) return 'codeUnknown';
    await returnTry(tx, guesser);
    const isOpen = and(isNull(assistSessions.assistant), gt(assistSessions.expiresAt, new Date()));
    return (await sit(tx, or(isOwn, isOpen))) ?? (seat.expiresAt > new Date() ? 'codeTaken' : 'codeExpired');
  });
}

export async function markRoomUsed(db: Database, room: string): Promise<void> {
  await db.update(assistSessions).set({ usedAt: new Date() }).where(isCurrentIn(room));
}

export async function sweepSeats(db: Database): Promise<void> {
  await db.delete(assistSessions).where(lt(assistSessions.usedAt, new Date(Date.now() - IDLE_ROOM_MS)));
}
