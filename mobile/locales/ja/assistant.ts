import type { Strings } from '../types';

export const assistant: Strings<'assistant'> = {
  title: 'アシスタント',
  invite: 'アシスタントを招待',
  needsAnalysis:
    'アシスタントはコート上でショットを記録するため、分析モードが必要です。スコアは引き継がれ、この試合は最後まで分析モードになります。',
  switchToAnalysis: '分析モードに切り替える',
  side: 'アシスタントの担当サイド',
  end0: '手前のエンド',
  end1: '奥のエンド',
  sideDetail: '現在は{{names}}側です。エンドを交代しても担当は変わりません。',
  newCode: '新しいコード',
  reconnecting: '未接続・タップは保存',
  hint: '自陣の打点をタップ\n落下点は2回タップ',
  phase_waiting: '記録者を待っています',
  phaseDetail_waiting: '記録者が試合を開くとコートが表示されます。',
  phase_break: 'ゲーム間の休憩',
  phaseDetail_break: '同じエンドでお待ちください。次のゲームでコートが表示されます。',
  phase_over: '試合が終了しました',
  phaseDetail_over: '結果は記録者の端末で確認できます。',
};
