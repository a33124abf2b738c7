import type { Strings } from '../types';

export const assistant: Strings<'assistant'> = {
  title: '助手',
  invite: '邀請助手',
  needsAnalysis: '助手在球場上記錄擊球，因此需要分析模式。目前比分會保留，本場比賽將一直使用該模式。',
  switchToAnalysis: '切換到分析模式',
  side: '助手負責的半場',
  end0: '近端',
  end1: '遠端',
  sideDetail: '目前是 {{names}} 一方。交換場地後助手仍留在這一端。',
  newCode: '產生新邀請碼',
  reconnecting: '未連線，點按已儲存',
  hint: '點按本方擊球\n點兩下落點',
  phase_waiting: '正在等待記錄員',
  phaseDetail_waiting: '記錄員開啟比賽後會顯示球場。',
  phase_break: '局間休息',
  phaseDetail_break: '請留在這一端，下一局開始時會顯示球場。',
  phase_over: '比賽已結束',
  phaseDetail_over: '結果在記錄員的手機上。',
};
