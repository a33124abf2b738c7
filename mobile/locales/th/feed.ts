import type { Strings } from '../types';

export const feed: Strings<'feed'> = {
  title: 'ฟีดสาธารณะ',
  empty: 'ยังไม่มีรีเพลย์',
  emptyDetail: 'จบแมตช์แล้วเลือกเผยแพร่ เพื่อให้แสดงที่นี่',
  more: 'แสดงเพิ่มเติม',
  refresh: 'รีเฟรช',
  like: 'ถูกใจ ({{likes}} ครั้ง)',
};
