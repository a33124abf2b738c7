import type { Strings } from '../types';

export const account: Strings<'account'> = {
  signIn: 'Masuk',
  signInNeeded: 'Masuk untuk memakai fitur ini',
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
  error_photo_too_large: 'Pilih foto maksimal 15 MB dan 50 megapiksel.',
};
