import type { Strings } from '../types';

export const feed: Strings<'feed'> = {};
