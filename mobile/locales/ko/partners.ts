import type { Strings } from '../types';

export const partners: Strings<'partners'> = {};
