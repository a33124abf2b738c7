import type { Strings } from '../types';

export const feed: Strings<'feed'> = {
  title: '공개 피드',
  empty: '아직 리플레이가 없습니다',
  emptyDetail: '경기를 마치고 게시를 선택하면 여기에 표시됩니다.',
  more: '더 보기',
  refresh: '새로고침',
  like: '좋아요, {{likes}}개',
};
