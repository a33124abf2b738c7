import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpiredNotice } from '@/components/account/ExpiredNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAccount } from '@/hooks/useAccount';
import type { RecordList } from '@/hooks/useRecordList';
import { useAppSelector, useServices } from '@/hooks/useStore';
import { SafariAdvice } from '@/screens/replica/SafariAdvice';
import { selectReplica } from '@/slices/replicaSlice';

/** Everything a list of stored records says besides its rows: loading, empty, unreadable, unsaved or not syncing. */
export function ListStatus<Summary>({
  list,
  empty,
}: {
  list: RecordList<Summary>;
  empty: ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const { sync } = useServices();
  const { isSignedIn } = useAccount();
  const obstacle = useAppSelector(
    (state) => selectReplica(state).obstacle ?? (list.unreadable.newer > 0 ? 'appOutdated' : null),
  );
  const history = useAppSelector((state) => (isSignedIn ? selectReplica(state).history : 'complete'));
  const isEmpty = list.status === 'ready' && list.summaries.length === 0;
  return (
    <>
      <ExpiredNotice />
      {!isSignedIn && list.summaries.length > 0 && <SafariAdvice />}
      {obstacle && <Notice text={t(`replica.${obstacle}`)} testID="sync-notice" />}
      {history === 'failed' && list.summaries.length > 0 && (
        <Notice text={t('replica.historyIncomplete')} testID="history-incomplete" />
      )}
      {list.hasUnsaved && <Notice tone="error" text={t('common.notSavedDetail')} testID="unsaved-notice" />}
      {list.unreadable.damaged > 0 && (
        <Notice
          text={t('common.damagedRecords', { count: list.unreadable.damaged })}
          testID="damaged-notice"
        />
      )}
      {(list.status === 'loading' || (isEmpty && history === 'fetching')) && <Skeleton />}
      {list.status === 'failed' && (
        <EmptyState
          icon="alert"
          title={t('common.storageUnreadable')}
          action={{ label: t('common.retry'), onPress: list.retry }}
        />
      )}
      {isEmpty && history === 'failed' && (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('replica.historyFailed')}
          detail={t('replica.historyFailedDetail')}
          action={{ label: t('common.retry'), onPress: () => void sync.now() }}
          testID="first-sync-failed"
        />
      )}
      {isEmpty && history === 'complete' && !obstacle && empty}
    </>
  );
}
