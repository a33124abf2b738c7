import type { Strings } from '../types';

export const me: Strings<'me'> = {
  history: '경기 기록',
  settings: '설정',
  language: '언어',
  deviceLanguage: '기기와 동일',
  appearance: '화면 모드',
  appearance_system: '시스템',
  appearance_light: '라이트',
  appearance_dark: '다크',
  deleteMatch: '경기 삭제',
  deleteMatchTitle: '이 경기를 삭제할까요?',
  deleteMatchDetail: '점수와 랠리는 복구할 수 없습니다.',
};
