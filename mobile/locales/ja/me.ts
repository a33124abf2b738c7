import type { Strings } from '../types';

export const me: Strings<'me'> = {
  history: '試合履歴',
  settings: '設定',
  language: '言語',
  deviceLanguage: '端末と同じ',
  appearance: '外観',
  appearance_system: '自動',
  appearance_light: 'ライト',
  appearance_dark: 'ダーク',
  deleteMatch: '試合を削除',
  deleteMatchTitle: 'この試合を削除しますか？',
  deleteMatchDetail: 'スコアとラリーは元に戻せません。',
};
