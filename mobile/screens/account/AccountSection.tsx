import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Section } from '@/components/ui/Section';
import { useAppDispatch } from '@/hooks/useStore';
import { isUnanswered, showRequestError } from '@/lib/apiErrors';
import { showError, showSuccess } from '@/lib/toast';
import { deleteAccount, signOut } from '@/slices/accountActions';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [question, setQuestion] = useState<'signOut' | 'deleteAccount' | null>(null);
  const [isDeleting, setDeleting] = useState(false);

  function showFailure(failure: unknown): void {
    if (isUnanswered(failure)) showError(t('account.deletionUnconfirmed'));
    else showRequestError(failure);
  }

  function confirm(): void {
    setQuestion(null);
    if (question === 'signOut') return void dispatch(signOut());
    setDeleting(true);
    void dispatch(deleteAccount())
      .then(() => showSuccess(t('account.accountDeleted')), showFailure)
      .finally(() => setDeleting(false));
  }

  return (
    <Section title={t('account.account')}>
      <Button
        variant="outline"
        icon="log-out-outline"
        label={t('account.signOut')}
        disabled={isDeleting}
        onPress={() => setQuestion('signOut')}
        testID="sign-out"
      />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('account.deleteAccount')}
        busy={isDeleting}
        onPress={() => setQuestion('deleteAccount')}
        testID="delete-account"
      />
      {question && (
        <ConfirmDialog
          destructive={question === 'deleteAccount'}
          title={t(`account.${question}Title`)}
          detail={t(`account.${question}Detail`)}
          confirmLabel={t(question === 'signOut' ? 'account.signOut' : 'common.delete')}
          onConfirm={confirm}
          onCancel={() => setQuestion(null)}
        />
      )}
    </Section>
  );
}
