import type { Venue } from '@pickleball/core/venues/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { MenuRow } from '@/components/ui/MenuRow';
import { useTheme } from '@/hooks/useTheme';
import { venueKind } from './venueKind';

interface VenueRowProps {
  venue: Venue;
  isFavorite: boolean;
  onPress(): void;
}

export function VenueRow({ venue, isFavorite, onPress }: VenueRowProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { icon, label } = venueKind(venue.indoor);
  return (
    <MenuRow
      icon={icon}
      title={venue.name}
      userText
      detail={[t(label), venue.address].filter(Boolean).join(' · ')}
      trailing={
        isFavorite ? (
          <View role="img" aria-label={t('venues.favorite')}>
            <Icon name="heart" color={theme.danger} />
          </View>
        ) : undefined
      }
      onPress={onPress}
      testID="venue-row"
    />
  );
}
