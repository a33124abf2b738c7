import type { Strings } from '../types';

export const summary: Strings<'summary'> = {
  title: '試合結果',
  winner: '勝者',
  rematch: '再戦',
};
