import type { Strings } from '../types';

export const feed: Strings<'feed'> = {
  title: '公开动态',
  empty: '还没有回放',
  emptyDetail: '打完比赛后选择“发布”，就会显示在这里。',
  more: '显示更多',
  refresh: '刷新',
  like: '点赞，已有 {{likes}} 个赞',
};
