import type { Unreadable } from '@pickleball/core/replica/recordKind';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { goBack } from '@/lib/navigation';

/** The screen for a match or session that is still loading, missing or unreadable. */
export function UnopenedRecord({ status }: { status: 'missing' | Unreadable | undefined }): ReactElement {
  const { t } = useTranslation();
  const action = { label: t('common.back'), onPress: () => goBack() };
  return (
    <Screen title={t('common.appName')}>
      {status === undefined && <Skeleton />}
      {status === 'missing' && (
        <EmptyState icon="search" title={t('common.recordMissing')} action={action} testID="record-missing" />
      )}
      {status === 'newer' && (
        <EmptyState
          icon="warning"
          title={t('replica.recordNewer')}
          detail={t('common.recordDamagedDetail')}
          action={action}
          testID="record-newer"
        />
      )}
      {status === 'damaged' && (
        <EmptyState
          icon="warning"
          title={t('common.recordDamaged')}
          detail={t('common.recordDamagedDetail')}
          action={action}
          testID="record-damaged"
        />
      )}
    </Screen>
  );
}
