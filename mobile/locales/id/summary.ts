import type { Strings } from '../types';

export const summary: Strings<'summary'> = {
  title: 'Ringkasan pertandingan',
  winner: 'Pemenang',
  rematch: 'Tanding ulang',
  flow: 'Poin per reli',
  rallies: 'Reli',
  statistics: 'Statistik',
  longestRun: 'Poin beruntun terpanjang',
  serve: 'Reli menang saat servis',
  receive: 'Reli menang saat menerima',
  thirdShotDrops: 'Third-shot drop berhasil',
  duration: 'Durasi: {{minutes}} mnt {{seconds}} dtk',
  comebacks: 'Membalikkan keadaan',
  comeback: 'Menang setelah tertinggal {{deficit}} poin',
  none: 'Tidak ada di pertandingan ini',
  keyPoints: 'Poin penting',
  key_gamePointWon: 'Game point dimenangkan',
  key_gamePointSaved: 'Game point digagalkan',
  key_matchPointWon: 'Match point dimenangkan',
  key_matchPointSaved: 'Match point digagalkan',
  key_leadChange: 'Berbalik unggul',
};
