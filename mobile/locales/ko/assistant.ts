import type { Strings } from '../types';

export const assistant: Strings<'assistant'> = {
  title: '어시스턴트',
  invite: '어시스턴트 초대',
  needsAnalysis:
    '어시스턴트는 코트에서 샷을 기록하므로 분석 모드가 필요합니다. 지금까지의 점수는 유지되며 이 경기는 끝까지 분석 모드로 진행됩니다.',
  switchToAnalysis: '분석 모드로 전환',
  side: '어시스턴트 담당 코트',
  end0: '가까운 코트',
  end1: '먼 코트',
  sideDetail: '현재 {{names}} 쪽입니다. 코트를 바꿔도 담당은 그대로입니다.',
  newCode: '새 코드',
  reconnecting: '연결 끊김 · 탭은 저장됨',
  hint: '내 쪽 타점은 탭\n낙하점은 두 번 탭',
  phase_waiting: '기록자를 기다리는 중',
  phaseDetail_waiting: '기록자가 경기를 열면 코트가 표시됩니다.',
  phase_break: '게임 사이 휴식',
  phaseDetail_break: '같은 쪽에서 기다리세요. 다음 게임에 코트가 다시 표시됩니다.',
  phase_over: '경기가 끝났습니다',
  phaseDetail_over: '결과는 기록자의 휴대폰에 있습니다.',
};
