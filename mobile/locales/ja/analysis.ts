import type { Strings } from '../types';

export const analysis: Strings<'analysis'> = {};
