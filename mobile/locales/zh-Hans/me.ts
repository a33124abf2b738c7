import type { Strings } from '../types';

export const me: Strings<'me'> = {
  history: '比赛记录',
  settings: '设置',
  language: '语言',
  deviceLanguage: '跟随系统',
  appearance: '外观',
  appearance_system: '系统',
  appearance_light: '浅色',
  appearance_dark: '深色',
  deleteMatch: '删除比赛',
  deleteMatchTitle: '删除这场比赛？',
  deleteMatchDetail: '比分和回合记录将无法恢复。',
};
