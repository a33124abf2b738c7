import type { Strings } from '../types';

export const replica: Strings<'replica'> = {
  local: '仅在此设备',
  pending: '等待同步',
  synced: '已同步',
  paused: '登录已过期，同步已暂停。',
  refused: '未能同步',
  invalid: '服务器无法读取此记录。它仍保存在此设备上。',
  tooLarge: '此记录超过 {{recordMb}} MB 上限。它仍保存在此设备上。',
  accountFull: '你的账号已达到 {{accountMb}} MB 上限。请删除旧比赛以腾出空间。',
  copy: '冲突副本',
  copyDetail: '两台设备同时做了修改。此副本保留了较早的修改。',
  storageFull: '此设备的存储空间已满，部分记录无法在此显示。记录均未丢失。',
  appOutdated: '部分记录需要更新版本的应用。更新后即可查看。',
  deleteEverywhere: '也会从你的账号和其他设备中删除，已发布的回放将一并撤下。',
};
