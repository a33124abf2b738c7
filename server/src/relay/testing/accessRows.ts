import type { Role } from '@pickleball/core/relay/roles';
import type { PhoneEvents } from '@pickleball/core/relay/schema';

/** Who in a room may send each message. From anyone else it does nothing, and it never leaves its room. */
export const MESSAGE_ACCESS: Record<keyof PhoneEvents, (Role | 'recorder')[]> = {
  seats: ['recorder'],
  update: ['recorder'],
  report: ['assistant', 'remote', 'follower'],
  leave: ['assistant', 'remote'],
};
