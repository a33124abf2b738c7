import { favoritesOf } from '@pickleball/core/venues/favorites';
import type { Venue } from '@pickleball/core/venues/schema';
import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import type { QueryStatus } from '@/components/network/QueryStatus';
import { useAccount } from '@/hooks/useAccount';
import { useStoredValue } from '@/hooks/useStoredValue';
import { FAVORITES, useExchangeFavoritesQuery } from '@/slices/venuesApi';

/** The device's own copy, which needs no connection. It is brought up to date while a screen shows it. */
export function useFavorites(): ComponentProps<typeof QueryStatus>['query'] & { data: Venue[] | undefined } {
  const [{ isSignedIn }, isFocused] = [useAccount(), useIsFocused()];
  const query = useExchangeFavoritesQuery(undefined, {
    skip: !isSignedIn || !isFocused,
    refetchOnMountOrArgChange: true,
  });
  return { ...query, data: favoritesOf(useStoredValue(FAVORITES).value) };
}
