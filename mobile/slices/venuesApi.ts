import type {
  Pin,
  ReviewFields,
  ReviewPage,
  Venue,
  VenueDetail,
  VenueList,
  VenueListQuery,
  VenueRequestFields,
} from '@pickleball/core/venues/schema';
import type { MapView } from '@pickleball/core/venues/geo';
import { baseApi } from './baseApi';

const venuePath = (id: string): string => `/api/venues/${encodeURIComponent(id)}`;
const unlessFailed =
  <Tag extends string>(tag: Tag) =>
  (_result: unknown, error: unknown): Tag[] =>
    error ? [] : [tag];

export const venuesApi = baseApi.enhanceEndpoints({ addTagTypes: ['Reviews', 'Favorites'] }).injectEndpoints({
  endpoints: (build) => ({
    pins: build.query<Pin[], MapView>({ query: (params) => ({ url: '/api/venues/pins', params }) }),
    venueList: build.query<VenueList, VenueListQuery>({
      query: (params) => ({ url: '/api/venues', params }),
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
    favorites: build.query<Venue[], void>({
      query: () => '/api/favorites',
      providesTags: ['Favorites'],
      extraOptions: { background: true },
    }),
    setFavorite: build.mutation<void, { venueId: string; isFavorite: boolean }>({
      query: ({ venueId, isFavorite }) => ({
        url: `/api/favorites/${venueId}`,
        method: isFavorite ? 'PUT' : 'DELETE',
      }),
      invalidatesTags: unlessFailed('Favorites'),
    }),
    requestVenue: build.mutation<void, VenueRequestFields>({
      query: (body) => ({ url: '/api/venue-requests', method: 'POST', body }),
    }),
  }),
});

export const {
  usePinsQuery,
  useVenueListQuery,
  useVenueQuery,
  useReviewsInfiniteQuery,
  useVenueToReviewQuery,
  useSaveReviewMutation,
  useDeleteReviewMutation,
  useFavoritesQuery,
  useRequestVenueMutation,
} = venuesApi;
