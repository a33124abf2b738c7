import type { Strings } from '../types';

export const summary: Strings<'summary'> = {
  title: '比赛总结',
  winner: '胜方',
  rematch: '再来一场',
};
