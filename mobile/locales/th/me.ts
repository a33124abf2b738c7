import type { Strings } from '../types';

export const me: Strings<'me'> = {
  history: 'ประวัติแมตช์',
  settings: 'การตั้งค่า',
  language: 'ภาษา',
  deviceLanguage: 'ตามอุปกรณ์',
  appearance: 'ธีม',
  appearance_system: 'ตามระบบ',
  appearance_light: 'สว่าง',
  appearance_dark: 'มืด',
  deleteMatch: 'ลบแมตช์',
  deleteMatchTitle: 'ลบแมตช์นี้ไหม',
  deleteMatchDetail: 'คะแนนและแรลลี่จะกู้คืนไม่ได้',
};
