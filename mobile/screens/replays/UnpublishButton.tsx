import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

interface UnpublishButtonProps extends Pick<ComponentProps<typeof Button>, 'disabled' | 'large' | 'style'> {
  onConfirm(): void;
}

export function UnpublishButton({ onConfirm, ...button }: UnpublishButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setConfirming] = useState(false);
  return (
    <>
      <Button
        {...button}
        variant="danger"
        label={t('replays.unpublish')}
        onPress={() => setConfirming(true)}
        testID="unpublish"
      />
      {isConfirming && (
        <ConfirmDialog
          destructive
          title={t('replays.unpublishTitle')}
          detail={t('replays.unpublishDetail')}
          confirmLabel={t('replays.unpublish')}
          onCancel={() => setConfirming(false)}
          onConfirm={() => {
            setConfirming(false);
            onConfirm();
          }}
        />
      )}
    </>
  );
}
