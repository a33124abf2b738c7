import { middleOf } from '@pickleball/core/venues/geo';
import type { Pin } from '@pickleball/core/venues/schema';
import { t } from 'i18next';
import type { MapMarker } from './leaflet/types';

export const keyOf = ({ venue, area }: Pin): string => venue?.id ?? JSON.stringify(area);

export function markersOf(pins: Pin[], selectedId?: string): MapMarker[] {
  return pins.map((pin) => ({
    key: keyOf(pin),
    ...middleOf(pin.area),
    label: pin.venue?.name ?? t('venues.cluster', { number: pin.count }),
    badge: pin.venue ? null : String(pin.count),
    isSelected: keyOf(pin) === selectedId,
  }));
}
