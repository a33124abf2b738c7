import { sessionKind } from '@pickleball/core/replica/sessionKind';
import { createRecords } from './createRecords';

export const sessions = createRecords(sessionKind);
