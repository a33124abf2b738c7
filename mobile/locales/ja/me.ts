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
  editProfile: 'プロフィールを編集',
  name: '名前',
  choosePhoto: '写真を選ぶ',
  removePhoto: '写真を削除',
  partners: 'パートナー',
  partnersDetail: 'リンクやQRコードで招待',
  blocked: 'ブロック中のユーザー',
  moderation: 'モデレーション',
  account: 'アカウント',
  signOut: 'ログアウト',
  signOutTitle: 'ログアウトしますか？',
  signOutDetail:
    '次にログインするまで、試合と組み合わせはこの端末で非表示になります。未同期の記録も失われません。',
  deleteAccount: 'アカウントを削除',
  deleteAccountTitle: 'アカウントを削除しますか？',
  deleteAccountDetail:
    '試合、組み合わせ、パートナー、予定、レビュー、写真、リプレイがサーバーとこの端末から削除されます。元に戻せません。',
  accountDeleted: 'アカウントを削除しました',
};
