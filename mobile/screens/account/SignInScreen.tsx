import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform } from 'react-native';
import { ProviderButtons } from './ProviderButtons';
import { QueryStatus } from '@/components/network/QueryStatus';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/useAccount';
import { goBack } from '@/lib/navigation';
import { useConfigQuery } from '@/slices/configApi';

const leave = (): void => goBack('/me');

/**
 * A sheet that is open on the screen behind would cover an ordinary screen. On iOS the navigator presents this
 * one as a modal itself, since a Modal shown during a transition can freeze the app there.
 */
function AboveSheets({ label, children }: { label: string; children: ReactNode }): ReactNode {
  if (Platform.OS === 'ios') return children;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={leave} aria-label={label}>
      {children}
    </Modal>
  );
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, isExpired } = useAccount();
  const config = useConfigQuery();
  const hasFailed = config.isError && !config.data;
  const isDone = user !== null && !isExpired;
  useEffect(() => {
    if (isDone) leave();
  }, [isDone]);

  return (
    <AboveSheets label={t('account.signIn')}>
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
    </AboveSheets>
  );
}
