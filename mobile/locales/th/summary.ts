import type { Strings } from '../types';

export const summary: Strings<'summary'> = {
  title: 'สรุปแมตช์',
  winner: 'ผู้ชนะ',
  rematch: 'แข่งอีกครั้ง',
  flow: 'คะแนนในแต่ละแรลลี่',
  rallies: 'แรลลี่',
  statistics: 'สถิติ',
  longestRun: 'แต้มต่อเนื่องสูงสุด',
  serve: 'ชนะแรลลี่เมื่อเสิร์ฟ',
  receive: 'ชนะแรลลี่เมื่อรับเสิร์ฟ',
  thirdShotDrops: 'ดรอปลูกที่สามสำเร็จ',
  duration: 'ระยะเวลา: {{minutes}} นาที {{seconds}} วินาที',
  comebacks: 'การพลิกกลับมาชนะ',
  comeback: 'ชนะหลังตามอยู่ {{deficit}} แต้ม',
  none: 'ไม่มีในแมตช์นี้',
  keyPoints: 'แต้มสำคัญ',
  key_gamePointWon: 'ชนะเกมพอยต์',
  key_gamePointSaved: 'เซฟเกมพอยต์',
  key_matchPointWon: 'ชนะแมตช์พอยต์',
  key_matchPointSaved: 'เซฟแมตช์พอยต์',
  key_leadChange: 'แซงขึ้นนำ',
};
