import { matchKind } from '@pickleball/core/records/matchKind';
import { createRecords } from './createRecords';

export const matches = createRecords(matchKind);
