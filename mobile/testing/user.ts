import { randomUUID } from 'node:crypto';

/** A member as the server describes one. */
export const USER = {
  id: randomUUID(),
  displayName: 'Mei',
  avatarUrl: null,
  locale: 'en',
  isModerator: false,
  createdAt: 1,
};
