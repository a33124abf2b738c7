import type { Strings } from '../types';

export const summary: Strings<'summary'> = {
  title: '比賽總結',
  winner: '勝方',
  rematch: '再比一場',
  flow: '逐回合得分',
  rallies: '回合數',
  statistics: '統計',
  longestRun: '最長連續得分',
  serve: '發球回合獲勝',
  receive: '接發球回合獲勝',
  thirdShotDrops: '第三拍吊球成功',
  duration: '時間：{{minutes}} 分 {{seconds}} 秒',
  comebacks: '逆轉',
  comeback: '落後 {{deficit}} 分後獲勝',
  none: '本場比賽沒有',
  keyPoints: '關鍵分',
  key_gamePointWon: '拿下局點',
  key_gamePointSaved: '化解局點',
  key_matchPointWon: '拿下賽末點',
  key_matchPointSaved: '化解賽末點',
  key_leadChange: '比分超前',
};
