import type { Strings } from '../types';

export const me: Strings<'me'> = {
  history: 'Riwayat pertandingan',
  settings: 'Pengaturan',
  language: 'Bahasa',
  deviceLanguage: 'Ikuti perangkat',
  appearance: 'Tampilan',
  appearance_system: 'Sistem',
  appearance_light: 'Terang',
  appearance_dark: 'Gelap',
  deleteMatch: 'Hapus pertandingan',
  deleteMatchTitle: 'Hapus pertandingan ini?',
  deleteMatchDetail: 'Skor dan relinya tidak dapat dipulihkan.',
};
