import type { Strings } from '../types';

export const summary: Strings<'summary'> = {
  title: 'สรุปแมตช์',
  winner: 'ผู้ชนะ',
  rematch: 'แข่งอีกครั้ง',
};
