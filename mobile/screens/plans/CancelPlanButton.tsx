import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { showRequestError } from '@/lib/apiErrors';
import { useCancelPlanMutation } from '@/slices/plansApi';

export function CancelPlanButton({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const [cancelPlan, { isLoading }] = useCancelPlanMutation();

  async function cancel(): Promise<void> {
    setAsking(false);
    const { error } = await cancelPlan({ id });
    if (error) showRequestError(error, 'plans');
  }

  return (
    <>
      <Button
        variant="danger"
        label={t('plans.cancelPlan')}
        onPress={() => setAsking(true)}
        busy={isLoading}
        testID="cancel-plan"
      />
      {isAsking && (
        <ConfirmDialog
          title={t('plans.cancelTitle')}
          detail={t('plans.cancelDetail')}
          confirmLabel={t('plans.cancelConfirm')}
          cancelLabel={t('plans.keepPlan')}
          destructive
          onConfirm={() => void cancel()}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
