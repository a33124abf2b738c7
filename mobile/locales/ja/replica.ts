import type { Strings } from '../types';

export const replica: Strings<'replica'> = {
  local: 'この端末のみ',
  pending: '同期待ち',
  synced: '同期済み',
  paused: 'ログインの有効期限が切れたため、同期を停止しています。',
  refused: '同期できません',
  invalid: 'サーバーがこの記録を読み取れませんでした。この端末には保存されています。',
  tooLarge: 'この記録は上限の{{recordMb}} MBを超えています。この端末には保存されています。',
  accountFull: 'アカウントが上限の{{accountMb}} MBに達しました。古い試合を削除して空きを作ってください。',
  copy: '競合コピー',
  copyDetail: '2台の端末で同時に変更されました。このコピーには先の変更が残っています。',
  storageFull: 'この端末の空き容量がないため、一部の記録は表示されません。失われた記録はありません。',
  appOutdated: '一部の記録には新しいバージョンのアプリが必要です。更新すると表示されます。',
  deleteEverywhere: 'アカウントとほかの端末からも削除され、公開したリプレイも取り下げられます。',
};
