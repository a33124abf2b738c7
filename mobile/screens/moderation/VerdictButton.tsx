import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { grow } from '@/components/ui/Row';
import { showRequestError } from '@/lib/apiErrors';
import { showSuccess } from '@/lib/toast';

const VARIANTS = {
  approve: 'filled',
  reject: 'outline',
  hide: 'danger',
  dismiss: 'outline',
  restore: 'soft',
  allowAnother: 'soft',
  resetName: 'outline',
  resetAvatar: 'outline',
  stopPosting: 'danger',
  allowPosting: 'soft',
} as const satisfies Record<string, ButtonProps['variant']>;

interface VerdictButtonProps {
  verdict: keyof typeof VARIANTS;
  send(): Promise<{ error?: unknown }>;
}

export function VerdictButton({ verdict, send }: VerdictButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isBusy, setBusy] = useState(false);

  async function press(): Promise<void> {
    setBusy(true);
    const { error } = await send();
    setBusy(false);
    if (error) showRequestError(error, 'moderation');
    else showSuccess(t(`moderation.${verdict}Done`));
  }

  return (
    <Button
      variant={VARIANTS[verdict]}
      label={t(`moderation.${verdict}`)}
      busy={isBusy}
      once
      onPress={() => void press()}
      style={grow}
      testID={verdict}
    />
  );
}
