import type { ReactElement } from 'react';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';

export function FieldError({ text }: { text: string | undefined }): ReactElement | null {
  const theme = useTheme();
  if (!text) return null;
  return (
    <AppText variant="caption" role="alert" color={theme.danger}>
      {text}
    </AppText>
  );
}
