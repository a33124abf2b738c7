import { sessionKind } from '@pickleball/core/records/sessionKind';
import { createRecords } from './createRecords';

export const sessions = createRecords(sessionKind);
