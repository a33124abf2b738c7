import type { Strings } from '../types';

export const replica: Strings<'replica'> = {
  local: '이 기기에만',
  pending: '동기화 대기 중',
  synced: '동기화됨',
  paused: '로그인이 만료되어 동기화가 중지되었습니다.',
  refused: '동기화 안 됨',
  invalid: '서버가 이 기록을 읽지 못했습니다. 이 기기에는 저장되어 있습니다.',
  tooLarge: '이 기록은 {{recordMb}} MB 한도를 넘습니다. 이 기기에는 저장되어 있습니다.',
  accountFull: '계정이 {{accountMb}} MB 한도에 도달했습니다. 오래된 경기를 삭제해 공간을 확보하세요.',
  copy: '충돌 사본',
  copyDetail: '두 기기에서 동시에 변경했습니다. 이 사본에는 먼저 한 변경이 남아 있습니다.',
  storageFull: '이 기기의 저장 공간이 가득 차서 일부 기록이 표시되지 않습니다. 사라진 기록은 없습니다.',
  appOutdated: '일부 기록은 최신 버전의 앱이 필요합니다. 업데이트하면 볼 수 있습니다.',
  deleteEverywhere: '계정과 다른 기기에서도 삭제되며, 공개한 리플레이도 함께 내려갑니다.',
};
