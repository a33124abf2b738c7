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
  editProfile: 'Ubah profil',
  name: 'Nama',
  choosePhoto: 'Pilih foto',
  removePhoto: 'Hapus foto',
  partners: 'Partner',
  partnersDetail: 'Undang lewat tautan atau kode QR',
  blocked: 'Pengguna yang diblokir',
  moderation: 'Moderasi',
  account: 'Akun',
  signOut: 'Keluar',
  signOutTitle: 'Keluar dari akun?',
  signOutDetail:
    'Pertandingan dan sesi Anda disembunyikan di perangkat ini sampai Anda masuk lagi. Tidak ada yang hilang, meski belum tersinkron.',
  deleteAccount: 'Hapus akun',
  deleteAccountTitle: 'Hapus akun Anda?',
  deleteAccountDetail:
    'Pertandingan, sesi, partner, jadwal, ulasan, foto, dan tayangan ulang Anda dihapus dari server dan perangkat ini. Ini tidak bisa dibatalkan.',
  accountDeleted: 'Akun Anda telah dihapus',
};
