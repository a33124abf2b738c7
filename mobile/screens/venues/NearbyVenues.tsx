import { kilometresBetween, type Spot } from '@pickleball/core/venues/geo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { errorMessage } from '@/lib/apiErrors';
import { useVenueListQuery } from '@/slices/venuesApi';

const NEARBY_METRES = 1000;
const MOST_NAMED = 5;

/** Names the venues around a requested spot, so that a duplicate is seen. */
export function NearbyVenues({ lat, lng }: Spot): ReactElement {
  const { t } = useTranslation();
  const { currentData, error } = useVenueListQuery({ q: '', lat, lng }, { refetchOnMountOrArgChange: true });
  const nearby = currentData?.venues
    .map((venue) => ({ ...venue, metres: Math.round(1000 * kilometresBetween(venue, { lat, lng })) }))
    .filter(({ metres }) => metres <= NEARBY_METRES)
    .slice(0, MOST_NAMED);
  if (!nearby?.length)
    return (
      <AppText variant="caption" muted>
        {nearby ? t('venues.noneNearby') : error ? errorMessage(error) : t('common.loading')}
      </AppText>
    );
  const lines = nearby.map(({ name, metres }) => `${name} · ${t('venues.metres', { metres })}`);
  return <Notice text={[t('venues.alreadyNearby'), ...lines].join('\n')} testID="nearby-venues" />;
}
