import type { Strings } from '../types';

export const assistant: Strings<'assistant'> = {};
