import type { Strings } from '../types';

export const plans: Strings<'plans'> = {};
