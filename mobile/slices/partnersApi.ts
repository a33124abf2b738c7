import {
  partnerSchema,
  type InviteLink,
  type InviteStatus,
  type OpenInvite,
  type Partner,
} from '@pickleball/core/partners/schema';
import type { StoredValue } from '@/services/storedValues';
import type { RootState, Services } from '@/store';
import { selectUser } from './accountSlice';
import { baseApi } from './baseApi';

/** The server's latest list, for when it cannot be reached. */
export const SEEN_PARTNERS: StoredValue<Partner[] | undefined> = {
  key: 'partners',
  scope: 'owner',
  schema: partnerSchema.array(),
  fallback: undefined,
};

export const partnersApi = baseApi.enhanceEndpoints({ addTagTypes: ['Partners'] }).injectEndpoints({
  endpoints: (build) => ({
    partners: build.query<Partner[], string>({
      query: () => '/api/partners',
      // The pickers read this, and an expired sign-in must not get in the way of scoring.
      extraOptions: { background: true },
      providesTags: ['Partners'],
      // Without a stored copy the pickers only lack partners while offline.
      onQueryStarted: (_userId, { queryFulfilled, extra }) =>
        queryFulfilled
          .then(({ data }) => (extra as Services).values.write(SEEN_PARTNERS, data))
          .catch(() => {}),
    }),
    removePartner: build.mutation<void, string>({
      query: (id) => ({ url: `/api/partners/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Partners'],
    }),
    // The two POSTs are queries because a screen sends them by opening, and each is safe to repeat.
    inviteLink: build.query<InviteLink, string>({
      query: (token) => ({ url: '/api/invites', method: 'POST', body: { token } }),
    }),
    openInvites: build.query<OpenInvite[], void>({
      query: () => '/api/invites',
      extraOptions: { background: true },
      providesTags: ['Partners'],
    }),
    withdrawInvite: build.mutation<void, string>({
      query: (id) => ({ url: `/api/invites/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Partners'],
    }),
    acceptInvite: build.query<Partner, string>({
      query: (token) => ({ url: `/api/invites/${token}/accept`, method: 'POST' }),
      keepUnusedDataFor: 0,
      // Fetches the list at once, so that the new partner is stored for the pickers.
      async onQueryStarted(_token, { dispatch, getState, queryFulfilled }): Promise<void> {
        await queryFulfilled.catch(() => {});
        const userId = selectUser(getState() as RootState)?.id;
        if (userId) dispatch(partnersApi.util.prefetch('partners', userId, { force: true }));
      },
    }),
    inviteStatus: build.query<{ status: InviteStatus }, string>({
      query: (token) => `/api/invites/${token}`,
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {
  usePartnersQuery,
  useRemovePartnerMutation,
  useInviteLinkQuery,
  useOpenInvitesQuery,
  useWithdrawInviteMutation,
  useAcceptInviteQuery,
  useInviteStatusQuery,
} = partnersApi;
