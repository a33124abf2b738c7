import type { Strings } from '../types';

export const me: Strings<'me'> = {
  history: '比賽紀錄',
  settings: '設定',
  language: '語言',
  deviceLanguage: '跟隨系統',
  appearance: '外觀',
  appearance_system: '系統',
  appearance_light: '淺色',
  appearance_dark: '深色',
  deleteMatch: '刪除比賽',
  deleteMatchTitle: '要刪除這場比賽嗎？',
  deleteMatchDetail: '比分和回合紀錄將無法復原。',
};
