import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { ProviderButtons } from './ProviderButtons';
import { QueryStatus } from '@/components/network/QueryStatus';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/useAccount';
import { goBack } from '@/lib/navigation';
import { signInClosed } from '@/services/account/signInPrompt';
import { useConfigQuery } from '@/slices/configApi';

const leave = (): void => goBack('/me');

/** A modal, because a sheet that is open on the screen behind would otherwise cover it. */
export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, isExpired } = useAccount();
  const config = useConfigQuery();
  const hasFailed = config.isError && !config.data;
  const isDone = user !== null && !isExpired;
  useEffect(() => signInClosed, []);
  useEffect(() => {
    if (isDone) leave();
  }, [isDone]);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={leave}
      aria-label={t('account.signIn')}
      supportedOrientations={['portrait', 'landscape']}
    >
      <Screen title={t('account.signIn')} backTo="/me" testID="sign-in-screen">
        {!hasFailed && (
          <EmptyState
            icon="pickleball"
            title={t(isExpired ? 'account.error_unauthorized' : 'account.pitch')}
            detail={t(isExpired ? 'account.expiredDetail' : 'account.pitchDetail')}
          />
        )}
        <QueryStatus query={config} rows={1} />
        {config.data && <ProviderButtons providers={config.data.providers} />}
        <AppText variant="caption" muted centered>
          {t('account.visibility')}
        </AppText>
      </Screen>
    </Modal>
  );
}
