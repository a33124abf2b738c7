import type { Unreadable } from '@pickleball/core/replica/recordKind';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { goBack } from '@/lib/navigation';

const TITLES = {
  missing: 'common.recordMissing',
  damaged: 'common.recordDamaged',
  newer: 'replica.recordNewer',
} as const;

/** The screen for a match or session that is still loading, missing or unreadable. */
export function UnopenedRecord({ status }: { status: 'missing' | Unreadable | undefined }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      {status ? (
        <EmptyState
          icon={status === 'missing' ? 'search' : 'warning'}
          title={t(TITLES[status])}
          detail={status === 'missing' ? undefined : t('common.recordDamagedDetail')}
          action={{ label: t('common.back'), onPress: () => goBack() }}
          testID={`record-${status}`}
        />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
