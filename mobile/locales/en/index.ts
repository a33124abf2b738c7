import { account } from './account';
import { analysis } from './analysis';
import { assistant } from './assistant';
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

export const catalogue = {
  account,
  analysis,
  assistant,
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
};
export const dateLocale = 'en';
