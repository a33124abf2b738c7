import type { Strings } from '../types';

export const account: Strings<'account'> = {
  signIn: '로그인',
  signInNeeded: '로그인하면 사용할 수 있어요',
  error_offline: '서버에 연결할 수 없습니다. 네트워크를 확인하고 다시 시도하세요.',
  error_timeout: '서버 응답이 너무 늦습니다. 다시 시도하세요.',
  error_unavailable: '서버를 사용할 수 없습니다. 잠시 후 다시 시도하세요.',
  error_internal: '문제가 발생했습니다. 다시 시도하세요.',
  error_unauthorized: '로그인이 만료되었습니다. 계속하려면 다시 로그인하세요.',
  error_forbidden: '이 계정으로는 할 수 없는 작업입니다.',
  error_not_found: '삭제되었거나 공유되지 않은 항목입니다.',
  error_conflict: '다른 곳에서 변경되었습니다. 다시 열고 시도하세요.',
  error_invalid_request: '요청이 거부되었습니다. 입력한 내용을 확인하세요.',
  error_too_large: '용량이 너무 커서 보낼 수 없습니다.',
  error_rate_limited: '시도가 너무 많습니다. 1분 후 다시 시도하세요.',
  error_not_a_photo: '사진으로 읽을 수 없는 파일입니다. JPEG, PNG 또는 WebP를 선택하세요.',
  error_photo_too_large: '15MB, 5000만 화소 이하의 사진을 선택하세요.',
};
