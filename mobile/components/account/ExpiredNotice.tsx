import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAppSelector, useServices } from '@/hooks/useStore';
import { selectIsExpired } from '@/slices/accountSlice';

/** Says why records keep waiting, since sync itself never opens sign-in. */
export function ExpiredNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { signInPrompt } = useServices();
  if (!useAppSelector(selectIsExpired)) return null;
  return (
    <>
      <Notice text={t('replica.paused')} testID="sync-paused" />
      <Button
        variant="soft"
        label={t('account.signIn')}
        onPress={() => void signInPrompt.open()}
        testID="resume-sync"
      />
    </>
  );
}
