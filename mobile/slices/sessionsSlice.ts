import { sessionKind } from '@pickleball/core/replica/sessionKind';
import { createRecords } from './replicaSlice';

export const sessions = createRecords(sessionKind);
