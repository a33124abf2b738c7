import type { Strings } from '../types';

export const replica: Strings<'replica'> = {
  local: 'Di perangkat ini',
  pending: 'Menunggu sinkron',
  synced: 'Tersinkron',
  paused: 'Sinkronisasi dijeda karena sesi masuk Anda berakhir.',
  refused: 'Tidak tersinkron',
  invalid: 'Server tidak dapat membaca catatan ini. Catatan tetap aman di perangkat ini.',
  tooLarge: 'Catatan ini melebihi batas {{recordMb}} MB. Catatan tetap aman di perangkat ini.',
  accountFull: 'Akun Anda mencapai batas {{accountMb}} MB. Hapus pertandingan lama untuk memberi ruang.',
  copy: 'Salinan konflik',
  copyDetail: 'Dua perangkat mengubahnya bersamaan. Salinan ini menyimpan perubahan yang lebih awal.',
  storageFull:
    'Penyimpanan perangkat ini penuh, jadi sebagian catatan tidak tampil di sini. Tidak ada yang hilang.',
  appOutdated: 'Sebagian catatan memerlukan versi aplikasi yang lebih baru. Perbarui untuk melihatnya.',
  deleteEverywhere:
    'Juga dihapus dari akun dan perangkat Anda yang lain, beserta tayangan ulang yang diterbitkan.',
};
