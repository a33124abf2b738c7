import type { AccessRow } from '../../../testing/access';

export const syncAccessRows: AccessRow[] = [];
