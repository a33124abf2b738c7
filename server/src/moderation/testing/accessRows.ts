import type { AccessRow } from '../../../testing/access';

export const moderationAccessRows: AccessRow[] = [];
