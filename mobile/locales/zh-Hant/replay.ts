import type { Strings } from '../types';

export const replay: Strings<'replay'> = {};
