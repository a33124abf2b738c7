import type { Strings } from '../types';

export const account: Strings<'account'> = {};
