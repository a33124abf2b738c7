import type { AccessRow } from '../../../testing/access';

export const replayAccessRows: AccessRow[] = [];
