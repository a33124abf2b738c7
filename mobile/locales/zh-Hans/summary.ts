import type { Strings } from '../types';

export const summary: Strings<'summary'> = {
  title: '比赛总结',
  winner: '胜方',
  rematch: '再来一场',
  flow: '逐回合得分',
  rallies: '回合数',
  statistics: '统计',
  longestRun: '最长连续得分',
  serve: '发球回合获胜',
  receive: '接发球回合获胜',
  thirdShotDrops: '第三拍吊球成功',
  duration: '时长：{{minutes}} 分 {{seconds}} 秒',
  comebacks: '逆转',
  comeback: '落后 {{deficit}} 分后获胜',
  none: '本场比赛没有',
  keyPoints: '关键分',
  key_gamePointWon: '拿下局点',
  key_gamePointSaved: '挽救局点',
  key_matchPointWon: '拿下赛点',
  key_matchPointSaved: '挽救赛点',
  key_leadChange: '反超比分',
};
