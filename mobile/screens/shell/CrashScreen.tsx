import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { useTheme } from '@/hooks/useTheme';
import { restartApp } from '@/lib/hostWindow';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: theme.page }}>
      <EmptyState
        icon="alert"
        title={t('common.crashed')}
        detail={t('common.crashedDetail')}
        action={{ label: t('common.retry'), onPress: () => restartApp(retry) }}
      />
    </View>
  );
}
