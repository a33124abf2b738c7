import type { Strings } from '../types';

export const sessions: Strings<'sessions'> = {};
