import type { Strings } from '../types';

export const summary: Strings<'summary'> = {
  title: '경기 요약',
  winner: '승자',
  rematch: '재경기',
};
