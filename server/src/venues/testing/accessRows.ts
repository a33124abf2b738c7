import type { AccessRow } from '../../../testing/access';

export const venueAccessRows: AccessRow[] = [];
