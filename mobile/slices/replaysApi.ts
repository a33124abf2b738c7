import type {
  FeedPage,
  Likes,
  Publication,
  PublicReplay,
  PublishRequest,
} from '@pickleball/core/replays/schema';
import type { AppDispatch } from '@/store';
import { baseApi } from './baseApi';
import { syncRecordNow } from './replicaActions';

const publicationPath = (matchId: string): string => `/api/matches/${matchId}/replay`;

/** With the public copy, if there is one, to hold against the match. */
export type OwnPublication = Publication & { replay?: PublicReplay };

const replayAddress = (slug: string): string => `/api/replays/${encodeURIComponent(slug)}`;

// Nothing is kept once its screen closes, so a replay that was taken down does not reappear from the cache.
export const replaysApi = baseApi.enhanceEndpoints({ addTagTypes: ['Replay'] }).injectEndpoints({
  endpoints: (build) => ({
    feed: build.infiniteQuery<FeedPage, void, string>({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.next },
      query: ({ pageParam }) => ({ url: '/api/feed', params: { after: pageParam || undefined } }),
      providesTags: ['Replay'],
      keepUnusedDataFor: 0,
    }),
    publicReplay: build.query<PublicReplay, string>({
      query: replayAddress,
      providesTags: ['Replay'],
      keepUnusedDataFor: 0,
    }),
    setLike: build.mutation<Likes, { slug: string; liked: boolean }>({
      query: ({ slug, liked }) => ({ url: `/api/replays/${slug}/like`, method: liked ? 'PUT' : 'DELETE' }),
      invalidatesTags: (_likes, error) => (error?.status === 404 ? ['Replay'] : []),
      onQueryStarted: ({ slug }, { dispatch, queryFulfilled }): Promise<void> =>
        queryFulfilled.then(({ data }) => showLikes(dispatch, slug, data), leaveToCaller),
    }),
    publication: build.query<OwnPublication, string>({
      queryFn: async (matchId, _api, _options, send) => {
        const status = await send(publicationPath(matchId));
        if (status.error) return { error: status.error };
        const publication = status.data as Publication;
        if (publication.status !== 'published') return { data: publication };
        const { data, error } = await send(replayAddress(publication.slug));
        return error ? { error } : { data: { ...publication, replay: data as PublicReplay } };
      },
      providesTags: ['Replay'],
      // A summary reads it unasked, which is no reason to open sign-in.
      extraOptions: { background: true },
      keepUnusedDataFor: 0,
    }),
    unpublishReplay: build.mutation<Publication, string>({
      query: (slug) => ({ url: replayAddress(slug), method: 'DELETE' }),
      invalidatesTags: ['Replay'],
    }),
    /** With no title, unpublishes. */
    setPublication: build.mutation<Publication, { matchId: string; body?: PublishRequest }>({
      queryFn: async ({ matchId, body }, { dispatch }, _options, send) => {
        // The server publishes its own copy, which must be the one on show here.
        if (body && !(await (dispatch as AppDispatch)(syncRecordNow('match', matchId))))
          return { error: { status: 'CUSTOM_ERROR', error: 'not_synced' } };
        const { data, error } = await send({
          url: publicationPath(matchId),
          method: body ? 'PUT' : 'DELETE',
          body,
        });
        return error ? { error } : { data: data as Publication };
      },
      invalidatesTags: (_publication, error) => (error ? [] : ['Replay']),
    }),
  }),
});

/** The screen that sent the request shows its failure. */
function leaveToCaller(): void {}

async function showLikes(dispatch: AppDispatch, slug: string, likes: Likes): Promise<void> {
  const { updateQueryData, getRunningQueryThunk } = replaysApi.util;
  const show = (): void => {
    dispatch(updateQueryData('publicReplay', slug, (replay) => void Object.assign(replay, likes)));
    dispatch(
      updateQueryData('feed', undefined, ({ pages }) => {
        const entry = pages.flatMap(({ entries }) => entries).find((each) => each.slug === slug);
        if (entry) Object.assign(entry, likes);
      }),
    );
  };
  show();
  // A read that set off before the like, as one does at sign-in, brings back the old count.
  await Promise.all([
    dispatch(getRunningQueryThunk('feed', undefined)),
    dispatch(getRunningQueryThunk('publicReplay', slug)),
  ]);
  show();
}

export const {
  useFeedInfiniteQuery,
  usePublicReplayQuery,
  useSetLikeMutation,
  usePublicationQuery,
  useSetPublicationMutation,
  useUnpublishReplayMutation,
} = replaysApi;
