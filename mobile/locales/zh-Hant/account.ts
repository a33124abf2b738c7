import type { Strings } from '../types';

export const account: Strings<'account'> = {
  signIn: '登入',
  signInNeeded: '登入後即可使用',
  error_offline: '無法連線至伺服器。請檢查網路後再試一次。',
  error_timeout: '伺服器回應逾時。請再試一次。',
  error_unavailable: '伺服器暫時無法使用。請稍後再試。',
  error_internal: '發生問題。請再試一次。',
  error_unauthorized: '登入已過期。請重新登入以繼續。',
  error_forbidden: '你的帳號無權執行此操作。',
  error_not_found: '該內容已不存在，或未與你分享。',
  error_conflict: '該內容已在別處變更。請重新開啟後再試。',
  error_invalid_request: '伺服器未接受。請檢查輸入內容。',
  error_too_large: '內容過大，無法傳送。',
  error_rate_limited: '操作過於頻繁。請一分鐘後再試。',
  error_not_a_photo: '無法將該檔案讀取為照片。請選擇 JPEG、PNG 或 WebP。',
  error_photo_too_large: '請選擇不超過 15 MB、5000 萬像素的照片。',
};
