import type { Strings } from '../types';

export const assistant: Strings<'assistant'> = {
  title: 'ผู้ช่วย',
  invite: 'เชิญผู้ช่วย',
  needsAnalysis: 'ผู้ช่วยจะแตะช็อตบนสนาม จึงต้องใช้โหมดวิเคราะห์ คะแนนที่ผ่านมายังอยู่ และแมตช์นี้จะใช้โหมดนี้ไปจนจบ',
  switchToAnalysis: 'เปลี่ยนเป็นโหมดวิเคราะห์',
  side: 'แดนของผู้ช่วย',
  end0: 'แดนใกล้',
  end1: 'แดนไกล',
  sideDetail: 'ตอนนี้เป็นแดนของ {{names}} ผู้ช่วยยังอยู่แดนนี้เมื่อเปลี่ยนแดน',
  newCode: 'รหัสใหม่',
  reconnecting: 'ออฟไลน์ เก็บการแตะไว้',
  hint: 'แตะจุดตีในแดนคุณ แตะสองครั้งที่จุดตก',
  phase_waiting: 'กำลังรอผู้บันทึก',
  phaseDetail_waiting: 'สนามจะปรากฏเมื่อผู้บันทึกเปิดแมตช์',
  phase_break: 'พักระหว่างเกม',
  phaseDetail_break: 'อยู่แดนเดิม สนามจะกลับมาเมื่อเริ่มเกมถัดไป',
  phase_over: 'แมตช์จบแล้ว',
  phaseDetail_over: 'ผลการแข่งขันอยู่ในเครื่องของผู้บันทึก',
};
