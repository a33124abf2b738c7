import 'dayjs/locale/id';
import type { Catalogue } from '../types';
import { board } from './board';
import { common } from './common';
import { me } from './me';
import { score } from './score';
import { sessions } from './sessions';
import { summary } from './summary';

export const catalogue: Catalogue = {
  board,
  common,
  me,
  score,
  sessions,
  summary,
};
export const dateLocale = 'id';
