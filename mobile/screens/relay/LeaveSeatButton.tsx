import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';

/** Gives up this phone's seat, after asking. */
export function LeaveSeatButton({
  hasUnsent,
  onLeave,
}: {
  hasUnsent: boolean;
  onLeave(): void;
}): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        icon="exit-outline"
        label={t('relay.leave')}
        onPress={() => setAsking(true)}
        testID="leave"
      />
      {isAsking && (
        <ConfirmDialog
          title={t('relay.leaveTitle')}
          detail={t(hasUnsent ? 'relay.leaveUnsent' : 'relay.leaveDetail')}
          confirmLabel={t('relay.leave')}
          destructive
          onConfirm={onLeave}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
