import type { Strings } from '../types';

export const moderation: Strings<'moderation'> = {};
