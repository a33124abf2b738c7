import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useOnline } from '@/hooks/useOnline';
import { CrashBoundary } from '@/screens/shell/CrashBoundary';
import type { Route } from './route';
import type { TABS } from './routes';

interface RouteScreenProps {
  route: Route;
  params: object | undefined;
  tab?: keyof typeof TABS;
}

/** Anyone can write an address, so a screen gets only the parameters that its route names, each as one string. */
function pick(params: object | undefined, names: string[]): Record<string, string> {
  return Object.fromEntries(
    Object.entries(params ?? {})
      .map(([name, value]) => [name, [value].flat()[0]])
      .filter(([name, value]) => names.includes(name) && typeof value === 'string'),
  );
}

/** Loads a route's screen on first use. Suspense would hold back for 300 ms a screen that is ready. */
export function RouteScreen({ route, params, tab }: RouteScreenProps): ReactElement {
  const { t } = useTranslation();
  const [Loaded, setLoaded] = useState(() => route.screen);
  const [hasFailed, setFailed] = useState(false);
  const isOnline = useOnline();
  // Also runs on "Try again", and when the connection returns.
  useEffect(() => {
    if (Loaded) return;
    route.load().then(
      () => setLoaded(() => route.screen),
      (error: unknown) => {
        console.warn(`${route.path} could not be loaded.`, error);
        setFailed(true);
      },
    );
  }, [route, Loaded, hasFailed, isOnline]);

  if (Loaded) {
    const inPath = pick(params, route.pathParams);
    return (
      <CrashBoundary key={Object.values(inPath).join('/')} tab={Boolean(tab)}>
        <Loaded {...inPath} {...pick(params, route.queryParams)} />
      </CrashBoundary>
    );
  }
  return (
    <Screen tab={Boolean(tab)} title={tab ? t(`common.tab_${tab}`) : t('common.appName')}>
      {hasFailed ? (
        <EmptyState
          icon="cloud-offline"
          title={t(isOnline ? 'common.crashed' : 'common.offline')}
          detail={t('common.crashedDetail')}
          action={{ label: t('common.retry'), onPress: () => setFailed(false) }}
          testID="screen-not-loaded"
        />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
