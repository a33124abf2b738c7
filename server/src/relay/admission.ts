import { and, eq, gt, isNull, or, type SQL } from 'drizzle-orm';
import { PASS_PATTERN } from '@pickleball/core/relay/code';
import type { Device, InvitedRole, Refusal } from '@pickleball/core/relay/schema';
import type { Database } from '../db/database';
import { hashKey, isInUse, PLACE, type Place } from './seats';
import { seats } from './tables';
import { returnTry, takeTry } from './tries';

export const WRONG_CODES_PER_MINUTE = 10;

/** Looks a code up, which counts as a guess if there is none such, and lets `admit` decide on one for this role. */
function tryCode(
  db: Database,
  { role, code, address }: { role: InvitedRole; code: string; address: string },
  admit: (tx: Database, seat: typeof seats.$inferSelect) => Promise<Place | undefined>,
): Promise<Place | Refusal> {
  const guesser = `guess ${address}`;
  // The try stays locked until it is kept or returned, so right codes from one network never count against each other.
  return db.transaction(async (tx) => {
    if (!(await takeTry(tx, guesser, WRONG_CODES_PER_MINUTE))) return 'tooManyTries';
    const [seat] = await tx.select().from(seats).where(eq(seats.code, code));
    if (!seat) return 'codeUnknown';
    await returnTry(tx, guesser);
    if (seat.expiresAt <= new Date()) return 'codeExpired';
    if (seat.role !== role) return seat.role;
    return (await admit(tx, seat)) ?? 'codeTaken';
  });
}

/** Takes the code's seat, or returns to it. Neither expiry nor the limit on guesses stops a return. */
export async function takeSeat(
  db: Database,
  { role, code, key, device }: { role: InvitedRole; code: string; key: string; device: Device },
  address: string,
): Promise<Place | Refusal> {
  const holder = hashKey(key);
  const isOwn = and(eq(seats.holder, holder), isInUse());
  const isOpen = and(isNull(seats.holder), gt(seats.expiresAt, new Date()));
  async function sit(tx: Database, isAllowed: SQL | undefined): Promise<Place | undefined> {
    const which = and(eq(seats.code, code), eq(seats.role, role), isAllowed);
    return (await tx.update(seats).set({ holder, device }).where(which).returning(PLACE))[0];
  }
  return (await sit(db, isOwn)) ?? tryCode(db, { role, code, address }, (tx) => sit(tx, or(isOwn, isOpen)));
}

/** Lets a display in by its pass, or by a code, for which it is given the pass. */
export async function admitDisplay(db: Database, code: string, address: string): Promise<Place | Refusal> {
  if (!PASS_PATTERN.test(code))
    return tryCode(db, { role: 'display', code, address }, async (_tx, { room, side, pass }) =>
      pass ? { room, side, code: pass } : undefined,
    );
  const [place] = await db
    .select(PLACE)
    .from(seats)
    .where(and(eq(seats.pass, code), isInUse()));
  return place ? { ...place, code } : 'removed';
}
