import type { Strings } from '../types';

export const feed: Strings<'feed'> = {
  title: '公開動態',
  empty: '還沒有重播',
  emptyDetail: '打完比賽後選擇「發布」，就會顯示在這裡。',
  more: '顯示更多',
  refresh: '重新整理',
  like: '按讚，已有 {{likes}} 個讚',
};
