import type { Venue } from '@pickleball/core/venues/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { useAppDispatch } from '@/hooks/useStore';
import { pressHeart } from '@/slices/venuesApi';
import { useFavorites } from './useFavorites';

export function FavoriteButton({ venue }: { venue: Venue }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const isFavorite = useFavorites().data?.some(({ id }) => id === venue.id) ?? false;
  return (
    <Chip
      icon={isFavorite ? 'heart' : 'heart-outline'}
      label={t('venues.favorite')}
      selected={isFavorite}
      onPress={() => requireSignIn(() => dispatch(pressHeart({ venue, isFavorite: !isFavorite })))}
      testID="favorite"
    />
  );
}
