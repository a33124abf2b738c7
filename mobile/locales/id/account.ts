import type { Strings } from '../types';

export const account: Strings<'account'> = {
  signIn: 'Masuk',
  signInNeeded: 'Masuk untuk memakai fitur ini',
  pitch: 'Pertandingan Anda di semua perangkat',
  pitchDetail:
    'Masuk untuk menyimpan pertandingan di cloud, menambah partner, dan merencanakan latihan. Catatan di perangkat ini ikut terbawa.',
  expiredDetail: 'Gunakan akun yang sama, dan semuanya tetap seperti saat Anda tinggalkan.',
  continue_google: 'Lanjutkan dengan Google',
  continue_apple: 'Lanjutkan dengan Apple',
  providerOff: 'Masuk dengan {{provider}} belum disiapkan di sini.',
  noProviders:
    'Fitur masuk belum disiapkan di server ini. Hubungi pengelolanya. Skor, sesi, dan peta tetap bisa dipakai.',
  visibility: 'Pengguna lain yang sudah masuk dapat melihat nama dan foto Anda.',
  defaultName: 'Pemain',
  notRemembered: 'Perangkat ini tidak bisa menyimpan sesi masuk. Anda perlu masuk lagi lain kali.',
  error_popup_blocked:
    'Jendela masuk diblokir. Izinkan pop-up untuk situs ini, atau buka di browser biasa Anda.',
  error_provider_unavailable: 'Proses masuk tidak selesai. Coba lagi sebentar lagi.',
  error_identity_refused: 'Server tidak menerima proses masuk itu. Coba lagi.',
  error_provider_off: 'Cara masuk itu dinonaktifkan.',
  error_offline: 'Tidak tersambung ke server. Periksa jaringan lalu coba lagi.',
  error_timeout: 'Server terlalu lama menjawab. Coba lagi.',
  error_unavailable: 'Server sedang tidak tersedia. Coba lagi sebentar lagi.',
  error_internal: 'Terjadi kesalahan. Coba lagi.',
  error_unauthorized: 'Sesi masuk Anda berakhir. Masuk lagi untuk melanjutkan.',
  error_forbidden: 'Akun Anda tidak diizinkan melakukan itu.',
  error_not_found: 'Item itu sudah tidak ada atau tidak dibagikan kepada Anda.',
  error_conflict: 'Item itu diubah di tempat lain. Buka kembali lalu coba lagi.',
  error_invalid_request: 'Server tidak menerimanya. Periksa isian Anda.',
  error_too_large: 'Ukurannya terlalu besar untuk dikirim.',
  error_rate_limited: 'Terlalu banyak percobaan. Tunggu semenit lalu coba lagi.',
  error_not_a_photo: 'File itu tidak terbaca sebagai foto. Pilih JPEG, PNG, atau WebP.',
  error_media_unavailable: 'Foto itu sudah tidak tersedia. Pilih lagi.',
  error_photo_too_large: 'Pilih foto maksimal 15 MB dan 50 megapiksel.',
};
