import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '@/components/network/OfflineBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function WaitingScreen({ title, actions }: { title: string; actions?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={title} actions={actions}>
      <OfflineBanner />
      <EmptyState
        icon="hourglass"
        title={t('relay.waiting')}
        detail={t('relay.waitingDetail')}
        testID="relay-waiting"
      />
    </Screen>
  );
}
