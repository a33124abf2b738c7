import type { Strings } from '../types';

export const summary: Strings<'summary'> = {
  title: '경기 요약',
  winner: '승자',
  rematch: '재경기',
  flow: '랠리별 득점',
  rallies: '랠리 수',
  statistics: '통계',
  longestRun: '최다 연속 득점',
  serve: '서브 시 랠리 승리',
  receive: '리시브 시 랠리 승리',
  thirdShotDrops: '서드샷 드롭 성공',
  duration: '경기 시간: {{minutes}}분 {{seconds}}초',
  comebacks: '역전승',
  comeback: '{{deficit}}점 차에서 역전',
  none: '이 경기에는 없습니다',
  keyPoints: '주요 포인트',
  key_gamePointWon: '게임 포인트 획득',
  key_gamePointSaved: '게임 포인트 방어',
  key_matchPointWon: '매치 포인트 획득',
  key_matchPointSaved: '매치 포인트 방어',
  key_leadChange: '역전',
};
