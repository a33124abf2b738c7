import type { Target } from '@pickleball/core/schemas/moderation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { useTheme } from '@/hooks/useTheme';
import { ReportSheet } from './ReportSheet';

/** A flag beside someone else's content. A replay's `id` is its slug. Blocking or hiding refetches what is on screen. */
export function ReportButton(target: Target): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const requireSignIn = useRequireSignIn();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="flag-outline"
        color={theme.muted}
        label={t('moderation.reportOrBlock')}
        onPress={() => requireSignIn(() => setOpen(true))}
        testID="report"
      />
      {isOpen && <ReportSheet target={target} onClose={() => setOpen(false)} />}
    </>
  );
}
