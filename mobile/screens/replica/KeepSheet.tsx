import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { useTransfer } from './useTransfer';

/** An app on the Home Screen is spared by Safari, but has storage of its own, so the records travel in a file. */
export default function KeepSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { running, outcome, start } = useTransfer();
  const requireSignIn = useRequireSignIn();
  function signIn(): void {
    onClose();
    requireSignIn(() => {});
  }
  return (
    <Sheet title={t('replica.keepTitle')} onClose={onClose} testID="keep-sheet">
      <AppText>{t('replica.keepStep1')}</AppText>
      <Button
        label={t('replica.export')}
        icon="share-outline"
        onPress={() => start('export')}
        once
        disabled={running !== undefined}
        testID="keep-export"
      />
      {outcome && <Notice {...outcome} />}
      <AppText>{t('replica.keepStep2')}</AppText>
      <AppText>{t('replica.keepStep3')}</AppText>
      <AppText muted>{t('replica.keepBySignIn')}</AppText>
      <Button variant="soft" label={t('account.signIn')} onPress={signIn} testID="keep-sign-in" />
    </Sheet>
  );
}
