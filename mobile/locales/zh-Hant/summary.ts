import type { Strings } from '../types';

export const summary: Strings<'summary'> = {
  title: '比賽總結',
  winner: '勝方',
  rematch: '再比一場',
};
