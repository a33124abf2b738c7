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
  editProfile: '프로필 수정',
  name: '이름',
  choosePhoto: '사진 선택',
  removePhoto: '사진 삭제',
  partners: '파트너',
  partnersDetail: '링크나 QR 코드로 초대',
  blocked: '차단한 사용자',
  moderation: '운영 관리',
  account: '계정',
  signOut: '로그아웃',
  signOutTitle: '로그아웃할까요?',
  signOutDetail:
    '다시 로그인할 때까지 경기와 대진표가 이 기기에서 숨겨집니다. 아직 동기화되지 않은 기록도 사라지지 않아요.',
  deleteAccount: '계정 삭제',
  deleteAccountTitle: '계정을 삭제할까요?',
  deleteAccountDetail:
    '경기, 대진표, 파트너, 일정, 리뷰, 사진, 리플레이가 서버와 이 기기에서 삭제됩니다. 되돌릴 수 없습니다.',
  accountDeleted: '계정을 삭제했습니다',
};
