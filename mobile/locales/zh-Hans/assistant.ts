import type { Strings } from '../types';

export const assistant: Strings<'assistant'> = {
  title: '助手',
  invite: '邀请助手',
  needsAnalysis: '助手在球场上记录击球，因此需要分析模式。当前比分会保留，本场比赛将一直使用该模式。',
  switchToAnalysis: '切换到分析模式',
  side: '助手负责的半场',
  end0: '近端',
  end1: '远端',
  sideDetail: '目前是 {{names}} 一方。交换场地后助手仍留在这一端。',
  newCode: '生成新邀请码',
  reconnecting: '未连接，点按已保存',
  hint: '点按本方击球\n双击落点',
  phase_waiting: '正在等待记录员',
  phaseDetail_waiting: '记录员打开比赛后会显示球场。',
  phase_break: '局间休息',
  phaseDetail_break: '请留在这一端，下一局开始时会显示球场。',
  phase_over: '比赛已结束',
  phaseDetail_over: '结果在记录员的手机上。',
};
