import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { showRequestError } from '@/lib/apiErrors';
import { showSuccess } from '@/lib/toast';
import { useDeleteReviewMutation } from '@/slices/venuesApi';

interface DeleteReviewButtonProps {
  venueId: string;
  disabled?: boolean;
  onDeleted?(): void;
}

export function DeleteReviewButton({ venueId, disabled, onDeleted }: DeleteReviewButtonProps): ReactElement {
  const { t } = useTranslation();
  const [deleteReview, { isLoading }] = useDeleteReviewMutation();
  const [isAsking, setAsking] = useState(false);

  async function remove(): Promise<void> {
    setAsking(false);
    const { error } = await deleteReview(venueId);
    if (error) return showRequestError(error, 'venues');
    showSuccess(t('venues.reviewDeleted'));
    onDeleted?.();
  }

  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('venues.deleteReview')}
        busy={isLoading}
        disabled={disabled}
        onPress={() => setAsking(true)}
        testID="delete-review"
      />
      {isAsking && (
        <ConfirmDialog
          title={t('venues.deleteReviewTitle')}
          confirmLabel={t('common.delete')}
          destructive
          onConfirm={() => void remove()}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
