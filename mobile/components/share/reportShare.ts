import { t } from 'i18next';
import type { ShareOutcome } from '@/lib/share';
import { showError, showSuccess } from '@/lib/toast';

/** Tells the user what no system sheet did: that the content was copied instead, or not shared at all. */
export function reportShare(sharing: Promise<ShareOutcome>): Promise<void> {
  return sharing.then(
    (outcome) => (outcome === 'copied' ? showSuccess(t('common.copied')) : undefined),
    () => showError(t('common.shareFailed')),
  );
}
