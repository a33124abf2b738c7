import type { Strings } from '../types';

export const sync: Strings<'sync'> = {};
