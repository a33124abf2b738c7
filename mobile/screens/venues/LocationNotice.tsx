import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import type { MapCamera } from './useMapCamera';

export function LocationNotice({ camera: { locating } }: { camera: MapCamera }): ReactElement | null {
  const { t } = useTranslation();
  if (locating === 'idle' || locating === 'busy') return null;
  return <Notice tone="info" text={t(`venues.${locating}`)} testID="location-notice" />;
}
