import Constants from 'expo-constants';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { RADIUS, SPACE, type Theme } from '@/constants/theme';
import type { MapCamera } from './useMapCamera';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { SERVER_URL } from '@/lib/serverAddress';
import { useConfigQuery } from '@/slices/configApi';
import type { MapColors, MapMarker } from './leaflet/types';
import { MapLoader } from './MapLoader';

const OSM_COPYRIGHT = 'https://www.openstreetmap.org/copyright';

const WEB_VIEW = {
  // A web view that shows a file sends no Referer, so OpenStreetMap's tile policy asks for the app's name.
  applicationNameForUserAgent: `PickleballScoreboard/${Constants.expoConfig?.version ?? '1'} (+${SERVER_URL})`,
  // Expo's own web view cannot add that name.
  useExpoDOMWebView: false,
  scrollEnabled: false,
  contentInsetAdjustmentBehavior: 'never',
} as const;

function colorsOf(theme: Theme): MapColors {
  return {
    isDark: theme.dark,
    water: theme.tints.info.fill,
    land: theme.card,
    border: theme.tints.info.border,
    text: theme.text,
    pin: theme.primary,
    onPin: theme.onPrimary,
    selectedPin: theme.danger,
  };
}

interface MapFrameProps {
  camera: MapCamera;
  markers?: MapMarker[];
  onMarkerPress?(key: string): void;
  /** Drawn over the map. */
  children?: ReactNode;
  style: StyleProp<ViewStyle>;
}

/** The map with its credit and the My location button. */
export function MapFrame({
  camera,
  markers = [],
  onMarkerPress = () => undefined,
  children,
  style,
}: MapFrameProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const { t } = useTranslation();
  const config = useConfigQuery().data;
  const [showsStreets, setShowsStreets] = useState(true);
  return (
    <View style={[styles.frame, style]}>
      <MapLoader
        dom={WEB_VIEW}
        markers={markers}
        focus={camera.focus}
        userSpot={camera.userSpot}
        tileUrl={config?.tileUrl ?? null}
        colors={colorsOf(theme)}
        labels={{ map: t('venues.courtMap'), zoomIn: t('venues.zoomIn'), zoomOut: t('venues.zoomOut') }}
        onMove={camera.setViewport}
        onMarkerPress={onMarkerPress}
        onStreets={setShowsStreets}
      />
      {children}
      <View style={styles.locate}>
        <IconButton
          icon={camera.userSpot ? 'navigate' : 'navigate-outline'}
          color={theme.primary}
          label={t('venues.myLocation')}
          disabled={camera.locating === 'busy'}
          onPress={() => void camera.locate()}
          testID="my-location"
        />
      </View>
      {(!showsStreets || config?.tileUrl === null) && (
        <View style={styles.noStreets}>
          <Badge icon="map-outline" label={t('venues.noStreets')} testID="no-streets" />
        </View>
      )}
      {config && config.tileAttribution !== '' && (
        <AppText
          variant="tiny"
          userText
          style={styles.credit}
          testID="map-credit"
          {...(config.tileAttribution.includes('OpenStreetMap') && {
            role: 'link',
            onPress: () => void Linking.openURL(OSM_COPYRIGHT),
          })}
        >
          {config.tileAttribution}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  frame: {
    overflow: 'hidden',
    backgroundColor: theme.tints.info.fill,
    borderColor: theme.border,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  locate: {
    position: 'absolute',
    top: 10,
    left: 10,
    backgroundColor: theme.card,
    borderColor: theme.tints.info.border,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  noStreets: { position: 'absolute', top: 10, alignSelf: 'center', pointerEvents: 'none' },
  credit: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACE.s,
    paddingVertical: 2,
    fontWeight: '400',
    backgroundColor: theme.card,
    borderTopLeftRadius: SPACE.s,
  },
}));
