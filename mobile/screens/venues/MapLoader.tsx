import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SPACE } from '@/constants/theme';
import type { LeafletMapProps } from './leaflet/types';

const PATIENCE_MS = 15_000;

/** Loads the map's code and waits for its ready call, since a web view that fails to start is only blank. */
export function MapLoader(props: Omit<LeafletMapProps, 'onReady'>): ReactElement {
  const { t } = useTranslation();
  const [LeafletMap, setLeafletMap] = useState<ComponentType<LeafletMapProps>>();
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');

  useEffect(() => {
    if (status !== 'loading') return;
    const fail = (): void => setStatus('failed');
    import('./leaflet/LeafletMap').then((loaded) => setLeafletMap(() => loaded.default), fail);
    const deadline = setTimeout(fail, PATIENCE_MS);
    return () => clearTimeout(deadline);
  }, [status]);

  function startAgain(): void {
    setLeafletMap(undefined);
    setStatus('loading');
  }

  return (
    <>
      {LeafletMap && <LeafletMap {...props} onReady={() => setStatus('ready')} />}
      {status === 'loading' && <ActivityIndicator aria-label={t('common.loading')} style={styles.cover} />}
      {status === 'failed' && (
        <View style={styles.cover}>
          <AppText role="alert" variant="strong" centered>
            {t('venues.mapNotLoaded')}
          </AppText>
          <Button variant="outline" label={t('common.retry')} onPress={startAgain} testID="retry-map" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', gap: SPACE.s },
});
