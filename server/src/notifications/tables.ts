import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { planInvites } from '../plans/tables';

/** The invitations that no device has announced yet. */
export const notifications = pgTable('notifications', {
  inviteId: uuid()
    .primaryKey()
    .references(() => planInvites.id, { onDelete: 'cascade' }),
});
