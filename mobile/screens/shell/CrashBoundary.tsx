import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { restartApp } from '@/lib/hostWindow';

function CrashScreen({ tab, onRetry }: { tab?: boolean; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen tab={tab} title={t('common.appName')}>
      <EmptyState
        icon="alert"
        title={t('common.crashed')}
        detail={t('common.crashedDetail')}
        action={{ label: t('common.retry'), onPress: () => restartApp(onRetry) }}
        testID="crashed"
      />
    </Screen>
  );
}

/** Around each screen, so that the others still work, and around the app for its sheets. */
export class CrashBoundary extends Component<
  { children: ReactNode; tab?: boolean },
  { hasCrashed: boolean }
> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen tab={this.props.tab} onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
