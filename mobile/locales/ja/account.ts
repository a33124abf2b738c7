import type { Strings } from '../types';

export const account: Strings<'account'> = {
  signIn: 'ログイン',
  signInNeeded: '利用するにはログインしてください',
  pitch: 'どの端末でも試合記録を',
  pitchDetail:
    'ログインすると、試合のクラウド保存、パートナーの追加、練習の予定が使えます。この端末の記録も引き継がれます。',
  expiredDetail: '前回と同じアカウントでログインすると、そのまま続けられます。',
  continue_google: 'Googleで続ける',
  continue_apple: 'Appleで続ける',
  providerOff: '{{provider}}でのログインは設定されていません。',
  noProviders:
    'このサーバーではログインが設定されていません。運営者にお問い合わせください。スコア、組み合わせ、マップはそのまま使えます。',
  visibility: '名前と写真は、ログイン中のほかのユーザーに表示されます。',
  defaultName: 'プレーヤー',
  notRemembered: 'ログイン状態を端末に保存できませんでした。次回もう一度ログインしてください。',
  error_popup_blocked:
    'ログイン画面がブロックされました。ポップアップを許可するか、普段のブラウザで開いてください。',
  error_provider_unavailable: 'ログインを完了できませんでした。しばらくしてから再試行してください。',
  error_identity_refused: 'ログインが受け付けられませんでした。再試行してください。',
  error_provider_off: 'このログイン方法は無効になっています。',
  error_offline: 'サーバーに接続できません。通信状況を確認して再試行してください。',
  error_timeout: 'サーバーの応答がありません。再試行してください。',
  error_unavailable: 'サーバーを利用できません。しばらくしてから再試行してください。',
  error_internal: '問題が発生しました。再試行してください。',
  error_unauthorized: 'ログインの有効期限が切れました。もう一度ログインしてください。',
  error_forbidden: 'このアカウントではその操作はできません。',
  error_not_found: '削除されたか、共有されていません。',
  error_conflict: 'ほかの場所で変更されました。開き直して再試行してください。',
  error_invalid_request: '受け付けられませんでした。入力内容を確認してください。',
  error_too_large: 'サイズが大きすぎて送信できません。',
  error_rate_limited: '操作が多すぎます。1分ほど待って再試行してください。',
  error_not_a_photo: '写真として読み込めませんでした。JPEG、PNG、WebPを選んでください。',
  error_media_unavailable: 'その写真は使えなくなりました。もう一度選んでください。',
  error_photo_too_large: '15MB・5000万画素以下の写真を選んでください。',
};
