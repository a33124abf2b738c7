import type { AccessRow } from '../../../testing/access';

export const notificationAccessRows: AccessRow[] = [];
