import type { AccessRow } from '../../../testing/access';

export const partnerAccessRows: AccessRow[] = [];
