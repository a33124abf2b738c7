import { and, eq, sql } from 'drizzle-orm';
import type { Provider } from '@pickleball/core/account/schema';
import type { Language } from '@pickleball/core/common/language';
import { LIMITS } from '@pickleball/core/common/limits';
import { cleanLine, truncated } from '@pickleball/core/common/text';
import { onlyRow, type Database } from '../../db/database';
import type { App } from '../../http/types';
import { dropBlockedNews } from '../../notifications/inbox';
import { leavePlans } from '../../plans/leftPlans';
import { DEFAULT_NAME } from '../profile';
import { users, type Member } from '../tables';
import { revokeAppleGrants } from './appleGrants';
import { identities } from './tables';

type Identity = { provider: Provider; subject: string; name: string; locale: Language };

export function findOrCreateMember(
  db: Database,
  { provider, subject, name, locale }: Identity,
): Promise<Member> {
  return db.transaction(async (tx) => {
    // Two first sign-ins at once must make one account.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${`${provider}:${subject}`}))`);
    const [known] = await tx
      .select({ member: users })
      .from(identities)
      .innerJoin(users, eq(users.id, identities.userId))
      .where(and(eq(identities.provider, provider), eq(identities.subject, subject)));
    if (known) return known.member;
    const displayName = truncated(cleanLine(name), LIMITS.nameLength) || DEFAULT_NAME;
    const member = onlyRow(await tx.insert(users).values({ displayName, locale }).returning());
    await tx.insert(identities).values({ provider, subject, userId: member.id });
    return member;
  });
}

export async function deleteAccount(app: App, userId: string): Promise<void> {
  await revokeAppleGrants(app, userId);
  await app.db.transaction(async (tx) => {
    // Locked first, so that no plan made meanwhile is left uncancelled.
    await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('update');
    await leavePlans(tx, userId);
    await dropBlockedNews(tx, userId);
    await tx.delete(users).where(eq(users.id, userId));
  });
}
