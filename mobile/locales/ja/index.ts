import 'dayjs/locale/ja';
import type { Catalogue } from '../types';
import { account } from './account';
import { analysis } from './analysis';
import { assistant } from './assistant';
import { board } from './board';
import { common } from './common';
import { feed } from './feed';
import { map } from './map';
import { me } from './me';
import { moderation } from './moderation';
import { partners } from './partners';
import { plans } from './plans';
import { replay } from './replay';
import { score } from './score';
import { sessions } from './sessions';
import { summary } from './summary';
import { sync } from './sync';

export const catalogue: Catalogue = {
  account,
  analysis,
  assistant,
  board,
  common,
  feed,
  map,
  me,
  moderation,
  partners,
  plans,
  replay,
  score,
  sessions,
  summary,
  sync,
};
export const dateLocale = 'ja';
