import type { Strings } from '../types';

export const replica: Strings<'replica'> = {
  local: '僅在此裝置',
  pending: '等待同步',
  synced: '已同步',
  paused: '登入已過期，同步已暫停。',
  refused: '未能同步',
  invalid: '伺服器無法讀取此紀錄。它仍儲存在此裝置上。',
  tooLarge: '此紀錄超過 {{recordMb}} MB 上限。它仍儲存在此裝置上。',
  accountFull: '你的帳號已達 {{accountMb}} MB 上限。請刪除舊比賽以騰出空間。',
  copy: '衝突副本',
  copyDetail: '兩台裝置同時做了修改。此副本保留了較早的修改。',
  storageFull: '此裝置的儲存空間已滿，部分紀錄無法在此顯示。紀錄皆未遺失。',
  appOutdated: '部分紀錄需要較新版本的應用程式。更新後即可查看。',
  deleteEverywhere: '也會從你的帳號和其他裝置中刪除，已發布的重播將一併撤下。',
};
