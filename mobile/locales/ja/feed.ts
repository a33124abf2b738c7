import type { Strings } from '../types';

export const feed: Strings<'feed'> = {
  title: '公開フィード',
  empty: 'まだリプレイがありません',
  emptyDetail: '試合を終えて「公開」を選ぶと、ここに表示されます。',
  more: 'さらに表示',
  refresh: '再読み込み',
  like: 'いいね（{{likes}}件）',
};
