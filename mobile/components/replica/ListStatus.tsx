import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpiredNotice } from '@/components/account/ExpiredNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import type { RecordList } from '@/hooks/useRecordList';
import { useAppSelector } from '@/hooks/useStore';
import { selectSync } from '@/slices/replicaSlice';

/** Everything a list of stored records says besides its rows: loading, empty, unreadable, damaged, unsaved or not syncing. */
export function ListStatus<Summary>({
  list,
  empty,
}: {
  list: RecordList<Summary>;
  empty: ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const obstacle = useAppSelector((state) => selectSync(state).obstacle);
  return (
    <>
      <ExpiredNotice />
      {obstacle && <Notice text={t(`replica.${obstacle}`)} testID="sync-notice" />}
      {list.hasUnsaved && <Notice tone="error" text={t('common.notSavedDetail')} testID="unsaved-notice" />}
      {list.damagedIds.length > 0 && (
        <Notice
          text={t('common.damagedRecords', { count: list.damagedIds.length })}
          testID="damaged-notice"
        />
      )}
      {list.status === 'loading' && <Skeleton />}
      {list.status === 'failed' && (
        <EmptyState
          icon="alert"
          title={t('common.storageUnreadable')}
          action={{ label: t('common.retry'), onPress: list.retry }}
        />
      )}
      {list.status === 'ready' && list.summaries.length === 0 && empty}
    </>
  );
}
