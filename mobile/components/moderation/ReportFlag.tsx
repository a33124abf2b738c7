import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { useTheme } from '@/hooks/useTheme';

/** Asks a guest to sign in first, so `onPress` must belong to something that outlasts the sign-in screen. */
export function ReportFlag({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const requireSignIn = useRequireSignIn();
  return (
    <IconButton
      icon="flag-outline"
      color={theme.muted}
      label={t('moderation.reportOrBlock')}
      onPress={() => requireSignIn(onPress)}
      testID="report"
    />
  );
}
