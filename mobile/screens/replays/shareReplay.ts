import { t } from 'i18next';
import { shareText } from '@/lib/share';
import { showError, showSuccess } from '@/lib/toast';

export async function shareReplayLink(url: string): Promise<void> {
  try {
    if ((await shareText({ text: url, fileName: 'replay' })) === 'copied') showSuccess(t('common.copied'));
  } catch {
    showError(t('common.shareFailed'));
  }
}
