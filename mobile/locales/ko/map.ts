import type { Strings } from '../types';

export const map: Strings<'map'> = {};
