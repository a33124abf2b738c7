import type { AccessRow } from '../../../testing/access';

export const assistantAccessRows: AccessRow[] = [];
