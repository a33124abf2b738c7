import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAppSelector } from '@/hooks/useStore';
import { openSignIn } from '@/services/account/signInPrompt';
import { selectIsExpired } from '@/slices/accountSlice';

/** Says why records keep waiting, since sync itself never opens sign-in. */
export function ExpiredNotice(): ReactElement | null {
  const { t } = useTranslation();
  if (!useAppSelector(selectIsExpired)) return null;
  return (
    <>
      <Notice text={t('replica.paused')} testID="sync-paused" />
      <Button
        variant="soft"
        label={t('account.signIn')}
        onPress={() => void openSignIn()}
        testID="resume-sync"
      />
    </>
  );
}
