import type { Strings } from '../types';

export const summary: Strings<'summary'> = {
  title: 'Ringkasan pertandingan',
  winner: 'Pemenang',
  rematch: 'Tanding ulang',
};
