import type { AccessRow } from '../../../testing/access';

export const planAccessRows: AccessRow[] = [];
