import 'dayjs/locale/th';
import type { Catalogue } from '../types';
import { account } from './account';
import { analysis } from './analysis';
import { assistant } from './assistant';
import { common } from './common';
import { moderation } from './moderation';
import { partners } from './partners';
import { plans } from './plans';
import { relay } from './relay';
import { replays } from './replays';
import { replica } from './replica';
import { scoring } from './scoring';
import { sessions } from './sessions';
import { venues } from './venues';

export const catalogue: Catalogue = {
  account,
  analysis,
  assistant,
  common,
  moderation,
  partners,
  plans,
  relay,
  replays,
  replica,
  scoring,
  sessions,
  venues,
};
export const dateLocale = 'th';
