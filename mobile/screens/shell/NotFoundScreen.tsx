import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { returnTo } from '@/lib/navigation';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="help"
        testID="not-found"
        title={t('common.pageNotFound')}
        action={{ label: t('common.goHome'), onPress: () => returnTo('/') }}
      />
    </Screen>
  );
}
