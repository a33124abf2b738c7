import type { PublicUser } from '@pickleball/core/account/schema';
import type {
  Content,
  Decision,
  MemberAction,
  ModerationPage,
  NewReport,
  Reportable,
  Reported,
  Target,
  WaitingVenue,
} from '@pickleball/core/moderation/schema';
import type { Venue } from '@pickleball/core/venues/schema';
import type { Dispatch } from '@reduxjs/toolkit';
import { baseApi, refetchShownQueries } from './baseApi';

/** For a change that can alter any list: partners, reviews, the feed, the map or the moderator's own. */
const refreshesEverything = {
  async onQueryStarted(
    _argument: unknown,
    api: { dispatch: Dispatch; queryFulfilled: Promise<unknown> },
  ): Promise<void> {
    // A refusal too can mean that what is on screen is out of date.
    await api.queryFulfilled.catch(() => {});
    api.dispatch(refetchShownQueries());
  },
};

const paged = {
  keepUnusedDataFor: 0,
  infiniteQueryOptions: {
    initialPageParam: 0,
    getNextPageParam: ({ next }: ModerationPage<unknown>): number | null => next,
  },
};

const moderationApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    report: build.mutation<void, NewReport>({
      query: (body) => ({ url: '/api/reports', method: 'POST', body }),
    }),
    blocked: build.query<PublicUser[], void>({ query: () => '/api/blocks', keepUnusedDataFor: 0 }),
    block: build.mutation<void, Target>({
      query: (body) => ({ url: '/api/blocks', method: 'POST', body }),
      ...refreshesEverything,
    }),
    unblock: build.mutation<void, string>({
      query: (id) => ({ url: `/api/blocks/${id}`, method: 'DELETE' }),
      ...refreshesEverything,
    }),
    waitingVenues: build.infiniteQuery<ModerationPage<WaitingVenue>, void, number>({
      query: ({ pageParam }) => `/api/moderation/venue-requests?offset=${pageParam}`,
      ...paged,
    }),
    reportedContent: build.infiniteQuery<ModerationPage<Reported>, void, number>({
      query: ({ pageParam }) => `/api/moderation/reports?offset=${pageParam}`,
      ...paged,
    }),
    hiddenContent: build.infiniteQuery<ModerationPage<Content>, void, number>({
      query: ({ pageParam }) => `/api/moderation/hidden?offset=${pageParam}`,
      ...paged,
    }),
    decideVenue: build.mutation<void, { id: string; status: Decision }>({
      query: ({ id, status }) => ({
        url: `/api/moderation/venue-requests/${id}`,
        method: 'PUT',
        body: { status },
      }),
      ...refreshesEverything,
    }),
    setHidden: build.mutation<void, Target & { hidden: boolean }>({
      query: ({ kind, id, hidden }) => ({
        url: `/api/moderation/content/${kind}/${id}`,
        method: 'PUT',
        body: { hidden },
      }),
      ...refreshesEverything,
    }),
    actOnMember: build.mutation<void, { id: string; action: MemberAction }>({
      query: ({ id, ...body }) => ({ url: `/api/moderation/members/${id}`, method: 'POST', body }),
      ...refreshesEverything,
    }),
    venueToEdit: build.query<Venue, string>({
      query: (id) => `/api/moderation/venues/${encodeURIComponent(id)}`,
      keepUnusedDataFor: 0,
    }),
    editVenue: build.mutation<void, Venue>({
      query: ({ id, ...body }) => ({ url: `/api/moderation/venues/${id}`, method: 'PUT', body }),
      ...refreshesEverything,
    }),
    mergeVenue: build.mutation<void, { id: string; keptId: string }>({
      query: ({ id, ...body }) => ({ url: `/api/moderation/venues/${id}/merge`, method: 'POST', body }),
      ...refreshesEverything,
    }),
    removeVenue: build.mutation<void, string>({
      query: (id) => ({ url: `/api/moderation/venues/${id}`, method: 'DELETE' }),
      ...refreshesEverything,
    }),
    dismissReports: build.mutation<void, Reportable>({
      query: ({ kind, id }) => ({ url: `/api/moderation/reports/${kind}/${id}`, method: 'DELETE' }),
      ...refreshesEverything,
    }),
  }),
});

export const {
  useReportMutation,
  useBlockedQuery,
  useBlockMutation,
  useUnblockMutation,
  useWaitingVenuesInfiniteQuery,
  useReportedContentInfiniteQuery,
  useHiddenContentInfiniteQuery,
  useDecideVenueMutation,
  useSetHiddenMutation,
  useDismissReportsMutation,
  useActOnMemberMutation,
  useVenueToEditQuery,
  useEditVenueMutation,
  useMergeVenueMutation,
  useRemoveVenueMutation,
} = moderationApi;
