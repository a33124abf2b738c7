import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useAccount } from '@/hooks/useAccount';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useStoredValue } from '@/hooks/useStoredValue';
import { showError } from '@/lib/toast';
import { DELETED_ACCOUNTS } from '@/services/account/accountStorage';
import { settleDeletedAccount } from '@/slices/accountActions';
import { selectReplica } from '@/slices/replicaSlice';

/** Asks what becomes of the records that a deleted account left here. Backing out keeps them. */
export function DeletedAccountQuestion(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isSettling, setSettling] = useState(false);
  const signedOutHere = useStoredValue(DELETED_ACCOUNTS).value;
  const formerlyOwn = useAppSelector((state) => selectReplica(state).deletedOwners);
  // A member is asked only about accounts that were their own.
  const [userId] = useAccount().isSignedIn ? formerlyOwn : signedOutHere;
  if (!userId || isSettling) return null;

  const settle = (choice: 'keep' | 'erase'): void => {
    setSettling(true);
    // After a failure it waits for the next launch, or a full device could never get past it.
    dispatch(settleDeletedAccount(userId, choice)).then(
      () => setSettling(false),
      () => showError(t(choice === 'keep' ? 'common.notSaved' : 'common.notDeleted')),
    );
  };

  return (
    <ConfirmDialog
      destructive
      title={t('account.accountDeleted')}
      detail={t('account.deletedElsewhere')}
      confirmLabel={t('account.eraseRecords')}
      cancelLabel={t('account.keepRecords')}
      onConfirm={() => settle('erase')}
      onCancel={() => settle('keep')}
    />
  );
}
