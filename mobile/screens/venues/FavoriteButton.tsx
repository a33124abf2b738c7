import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { useAccount } from '@/hooks/useAccount';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { useAppDispatch } from '@/hooks/useStore';
import { showRequestError } from '@/lib/apiErrors';
import { useFavoritesQuery, venuesApi } from '@/slices/venuesApi';

export function FavoriteButton({ venueId }: { venueId: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const favorites = useFavoritesQuery(undefined, { skip: !useAccount().isSignedIn }).currentData;
  const isFavorite = favorites?.some(({ id }) => id === venueId) ?? false;

  // Not a mutation hook, since a guest's sheet is gone by the time they have signed in.
  function toggle(): void {
    dispatch(venuesApi.endpoints.setFavorite.initiate({ venueId, isFavorite: !isFavorite }, { track: false }))
      .unwrap()
      .catch((error: unknown) => showRequestError(error, 'venues'));
  }

  return (
    <Chip
      icon={isFavorite ? 'heart' : 'heart-outline'}
      label={t('venues.favorite')}
      selected={isFavorite}
      onPress={() => requireSignIn(toggle)}
      testID="favorite"
    />
  );
}
