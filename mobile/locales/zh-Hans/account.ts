import type { Strings } from '../types';

export const account: Strings<'account'> = {
  signIn: '登录',
  signInNeeded: '登录后即可使用',
  error_offline: '无法连接服务器。请检查网络后重试。',
  error_timeout: '服务器响应超时。请重试。',
  error_unavailable: '服务器暂时不可用。请稍后重试。',
  error_internal: '出了点问题。请重试。',
  error_unauthorized: '登录已过期。请重新登录以继续。',
  error_forbidden: '你的账号无权执行此操作。',
  error_not_found: '该内容已不存在，或未与你共享。',
  error_conflict: '该内容已在别处更改。请重新打开后重试。',
  error_invalid_request: '服务器未接受。请检查输入内容。',
  error_too_large: '内容过大，无法发送。',
  error_rate_limited: '操作过于频繁。请一分钟后重试。',
  error_not_a_photo: '无法将该文件读取为照片。请选择 JPEG、PNG 或 WebP。',
  error_photo_too_large: '请选择不超过 15 MB、5000 万像素的照片。',
};
