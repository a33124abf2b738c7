import type { Strings } from '../types';

export const summary: Strings<'summary'> = {
  title: '試合結果',
  winner: '勝者',
  rematch: '再戦',
  flow: 'ラリーごとの得点',
  rallies: 'ラリー数',
  statistics: 'スタッツ',
  longestRun: '最多連続得点',
  serve: 'サーブ時のラリー獲得',
  receive: 'レシーブ時のラリー獲得',
  thirdShotDrops: 'サードショットドロップ成功',
  duration: '試合時間：{{minutes}}分{{seconds}}秒',
  comebacks: '逆転勝ち',
  comeback: '{{deficit}}点差から逆転',
  none: 'この試合ではありません',
  keyPoints: '重要なポイント',
  key_gamePointWon: 'ゲームポイント獲得',
  key_gamePointSaved: 'ゲームポイントをしのぐ',
  key_matchPointWon: 'マッチポイント獲得',
  key_matchPointSaved: 'マッチポイントをしのぐ',
  key_leadChange: 'リードを奪う',
};
