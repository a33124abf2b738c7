import type { Strings } from '../types';

export const feed: Strings<'feed'> = {
  title: 'Feed publik',
  empty: 'Belum ada tayangan ulang',
  emptyDetail: 'Selesaikan pertandingan lalu pilih Terbitkan agar tampil di sini.',
  more: 'Tampilkan lagi',
  refresh: 'Muat ulang',
  like: 'Suka. Jumlah suka: {{likes}}',
};
