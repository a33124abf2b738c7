import type {
  OwnVenueRequest,
  Pin,
  ReviewFields,
  ReviewPage,
  Venue,
  VenueDetail,
  VenueList,
  VenueListQuery,
  VenueRequestFields,
} from '@pickleball/core/venues/schema';
import {
  heldFavoritesSchema,
  withAnswer,
  withHeart,
  type Heart,
  type HeldFavorites,
} from '@pickleball/core/venues/favorites';
import type { MapView } from '@pickleball/core/venues/geo';
import { t } from 'i18next';
import { showRequestError } from '@/lib/apiErrors';
import { showError } from '@/lib/toast';
import type { StoredValue } from '@/services/storedValues';
import type { AppThunk, Services } from '@/store';
import { baseApi } from './baseApi';

export const FAVORITES: StoredValue<HeldFavorites> = {
  key: 'favorites',
  scope: 'owner',
  schema: heldFavoritesSchema,
  fallback: { unsent: [] },
};

const venuePath = (id: string): string => `/api/venues/${encodeURIComponent(id)}`;
const unlessFailed =
  <Tag extends string>(tag: Tag) =>
  (_result: unknown, error: unknown): Tag[] =>
    error ? [] : [tag];

export const venuesApi = baseApi.enhanceEndpoints({ addTagTypes: ['Reviews', 'Favorites'] }).injectEndpoints({
  endpoints: (build) => ({
    pins: build.query<Pin[], MapView>({ query: (params) => ({ url: '/api/venues/pins', params }) }),
    venueList: build.query<VenueList & { q: string }, VenueListQuery>({
      query: (params) => ({ url: '/api/venues', params }),
      transformResponse: (list: VenueList, _meta, { q }) => ({ ...list, q }),
    }),
    venue: build.query<VenueDetail, string>({ query: venuePath, providesTags: ['Reviews'] }),
    reviews: build.infiniteQuery<ReviewPage, string, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.next },
      query: ({ queryArg, pageParam }) => ({
        url: `${venuePath(queryArg)}/reviews`,
        params: { after: pageParam ?? undefined },
      }),
      providesTags: ['Reviews'],
    }),
    venueToReview: build.query<VenueDetail, string>({
      query: (venueId) => `${venuePath(venueId)}/review`,
      keepUnusedDataFor: 0,
    }),
    saveReview: build.mutation<{ id: string }, ReviewFields & { venueId: string }>({
      query: ({ venueId, ...body }) => ({ url: `${venuePath(venueId)}/review`, method: 'PUT', body }),
      invalidatesTags: unlessFailed('Reviews'),
    }),
    deleteReview: build.mutation<void, string>({
      query: (venueId) => ({ url: `${venuePath(venueId)}/review`, method: 'DELETE' }),
      invalidatesTags: unlessFailed('Reviews'),
    }),
    /** Sends the hearts pressed on this device, and stores the server's list. */
    exchangeFavorites: build.query<null, void>({
      async queryFn(_none, { extra }, _options, send) {
        const { values } = extra as Services;
        const { unsent } = await values.read(FAVORITES);
        for (const { venue, isFavorite } of unsent) {
          const { error } = await send({
            url: `/api/favorites/${venue.id}`,
            method: isFavorite ? 'PUT' : 'DELETE',
          });
          if (error?.status === 404 || error?.status === 409) showRequestError(error, 'venues');
          else if (error) return { error };
        }
        const { data, error } = await send('/api/favorites');
        if (error) return { error };
        // A device that cannot store the list still shows it until the app closes.
        await values.update(FAVORITES, (held) => withAnswer(held, unsent, data as Venue[])).catch(() => {});
        return { data: null };
      },
      providesTags: ['Favorites'],
      extraOptions: { background: true },
    }),
    ownRequests: build.query<OwnVenueRequest[], void>({ query: () => '/api/venue-requests' }),
    requestVenue: build.mutation<void, VenueRequestFields>({
      query: (body) => ({ url: '/api/venue-requests', method: 'POST', body }),
    }),
  }),
});

/** Shows at once, and waits on the device for as long as there is no connection. */
export function pressHeart(heart: Heart): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { values }) => {
    await values
      .update(FAVORITES, (held) => withHeart(held, heart))
      .catch(() => showError(t('common.settingNotSaved')));
    dispatch(venuesApi.util.invalidateTags(['Favorites']));
  };
}

export const {
  usePinsQuery,
  useVenueListQuery,
  useVenueQuery,
  useReviewsInfiniteQuery,
  useVenueToReviewQuery,
  useSaveReviewMutation,
  useDeleteReviewMutation,
  useExchangeFavoritesQuery,
  useOwnRequestsQuery,
  useRequestVenueMutation,
} = venuesApi;
