import type { Strings } from '../types';

export const assistant: Strings<'assistant'> = {
  title: 'Asisten',
  invite: 'Undang asisten',
  needsAnalysis:
    'Asisten mengetuk pukulan di lapangan, jadi perlu mode analisis. Skor sejauh ini disimpan, dan pertandingan tetap dalam mode itu.',
  switchToAnalysis: 'Beralih ke analisis',
  side: 'Sisi asisten',
  end0: 'Sisi dekat',
  end1: 'Sisi jauh',
  sideDetail: 'Sekarang di sana: {{names}}. Asisten tetap di sisi ini saat tim bertukar tempat.',
  newCode: 'Kode baru',
  reconnecting: 'Offline. Ketukan disimpan.',
  hint: 'Ketuk pukulan di sisi Anda. Ketuk dua kali titik jatuh.',
  phase_waiting: 'Menunggu pencatat',
  phaseDetail_waiting: 'Lapangan muncul saat pencatat membuka pertandingan.',
  phase_break: 'Jeda antargim',
  phaseDetail_break: 'Tetap di sisi Anda. Lapangan kembali pada gim berikutnya.',
  phase_over: 'Pertandingan selesai',
  phaseDetail_over: 'Hasilnya ada di ponsel pencatat.',
};
