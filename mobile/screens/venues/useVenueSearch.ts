import { truncated } from '@pickleball/core/common/text';
import { VENUE_LIMITS, type Pin, type Venue } from '@pickleball/core/venues/schema';
import {
  areaAround,
  holds,
  joinAreas,
  MAX_ZOOM,
  middleOf,
  nearestFirst,
  type Area,
  type Spot,
} from '@pickleball/core/venues/geo';
import { pinsOf, withoutOverlaps } from '@pickleball/core/venues/pins';
import { venuesMatching } from '@pickleball/core/venues/search';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ComponentProps } from 'react';
import type { QueryStatus } from '@/components/network/QueryStatus';
import { useServices } from '@/hooks/useStore';
import { usePinsQuery, useVenueListQuery } from '@/slices/venuesApi';
import { useAccount } from '@/hooks/useAccount';
import { useFavorites } from './useFavorites';
import { LAST_SEARCH, STREET_ZOOM, WHOLE_WORLD, type MapCamera } from './useMapCamera';

const NO_VENUES: Venue[] = [];

export interface VenueSearch {
  text: string;
  setText(typed: string): void;
  onlyFavorites: boolean;
  setOnlyFavorites(only: boolean): void;
  favorites: Venue[];
  /** Undefined until the first answer. */
  venues: Venue[] | undefined;
  /** Narrows the list to venues that no zoom draws apart. */
  showSpot(area: Area): void;
  isAtSpot: boolean;
  hasMore: boolean;
  pins: Pin[];
  query: ComponentProps<typeof QueryStatus>['query'];
}

/** What the list and the pins show, and the camera's moves that follow from it. */
export function useVenueSearch({ viewport, moveTo }: MapCamera): VenueSearch {
  const { values } = useServices();
  const { isSignedIn } = useAccount();
  // A search keeps the centre it started from, or moving to its results would search again.
  const [search, setSearch] = useState<Spot & { q: string }>();
  const [wantsFavorites, setOnlyFavorites] = useState(false);
  const [pressedSpot, setPressedSpot] = useState<Area>();
  const text = search?.q ?? '';
  const onlyFavorites = wantsFavorites && isSignedIn;
  const isFiltered = onlyFavorites || text !== '';

  // Coming back to the screen asks again, so that a venue approved meanwhile shows.
  const isHidden = !useIsFocused();
  const freshUnless = (skip: boolean): object => ({
    skip: skip || isHidden,
    refetchOnMountOrArgChange: true,
  });
  const favoritesQuery = useFavorites();
  const listQuery = useVenueListQuery(search ?? { q: '', ...viewport.centre }, freshUnless(onlyFavorites));
  const pinsQuery = usePinsQuery(viewport.view, freshUnless(isFiltered));

  const favorites = favoritesQuery.data ?? NO_VENUES;
  const found = onlyFavorites
    ? favoritesQuery.data && venuesMatching(favorites, text)
    : listQuery.currentData?.venues;

  const shownFilter = useRef('');
  useEffect(() => {
    const filter = isFiltered ? `${onlyFavorites} ${text}` : '';
    if (!found || filter === shownFilter.current) return;
    shownFilter.current = filter;
    if (!isFiltered || found.length === 0) return;
    const area = found.map((venue) => areaAround(venue)).reduce(joinAreas);
    moveTo(area);
    // Losing this only changes where the map opens.
    if (text !== '') values.write(LAST_SEARCH, area).catch(() => undefined);
  }, [found, isFiltered, onlyFavorites, text, moveTo, values]);

  const worldPins = usePinsQuery(WHOLE_WORLD.view).data;
  useEffect(() => {
    if (worldPins?.length)
      moveTo(worldPins.map((pin) => pin.area).reduce(joinAreas), STREET_ZOOM, 'allVenues');
  }, [worldPins, moveTo]);

  const { zoom } = viewport.view;
  // Only while the map stays over it.
  const spot =
    pressedSpot && holds(viewport.view, middleOf(pressedSpot)) && zoom === MAX_ZOOM ? pressedSpot : undefined;
  // An older answer may stand in while the map moves, but never for other words.
  const list = listQuery.currentData ?? (!spot && listQuery.data?.q === text ? listQuery.data : undefined);
  const venues = onlyFavorites ? found && nearestFirst(found, viewport.centre) : list?.venues;
  return {
    text,
    setText(typed) {
      const q = truncated(typed.trim(), VENUE_LIMITS.searchLength);
      setPressedSpot(undefined);
      setSearch((current) => (q === '' ? undefined : { ...(current ?? viewport.centre), q }));
    },
    onlyFavorites,
    setOnlyFavorites,
    favorites,
    venues: spot ? venues?.filter((venue) => holds(spot, venue)) : venues,
    isAtSpot: spot !== undefined,
    showSpot(area) {
      setPressedSpot(area);
      moveTo(area, MAX_ZOOM);
    },
    hasMore: !spot && !onlyFavorites && Boolean(list?.hasMore),
    pins: withoutOverlaps(isFiltered ? pinsOf(venues ?? [], zoom) : (pinsQuery.data ?? []), zoom),
    query: onlyFavorites
      ? favoritesQuery
      : {
          data: list,
          isFetching: listQuery.isFetching,
          error: listQuery.error ?? (isFiltered ? undefined : pinsQuery.error),
          refetch: () => [listQuery.refetch(), !isFiltered && pinsQuery.refetch()],
        },
  };
}
