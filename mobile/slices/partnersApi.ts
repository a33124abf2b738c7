import type { InviteLink, InviteStatus, Partner } from '@pickleball/core/schemas/partners';
import { readPartners, writePartners } from '@/services/partnerStorage';
import { baseApi } from './baseApi';

export const partnersApi = baseApi.enhanceEndpoints({ addTagTypes: ['Partners'] }).injectEndpoints({
  endpoints: (build) => ({
    partners: build.query<Partner[], string>({
      query: () => '/api/partners',
      // The pickers read this, and an expired sign-in must not get in the way of scoring.
      extraOptions: { background: true },
      providesTags: ['Partners'],
      // Without a stored copy the pickers only lack partners while offline.
      onQueryStarted: (userId, { queryFulfilled }) =>
        queryFulfilled.then(({ data }) => writePartners(userId, data)).catch(() => {}),
    }),
    storedPartners: build.query<Partner[], string>({
      queryFn: (userId) =>
        readPartners(userId).then(
          (data) => ({ data }),
          () => ({ error: { status: 'CUSTOM_ERROR', error: 'not_found' } }),
        ),
      keepUnusedDataFor: 0,
    }),
    removePartner: build.mutation<void, string>({
      query: (id) => ({ url: `/api/partners/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Partners'],
    }),
    // The two POSTs are queries because a screen sends them by opening, and each is safe to repeat.
    inviteLink: build.query<InviteLink, string>({
      query: (token) => ({ url: '/api/invites', method: 'POST', body: { token } }),
    }),
    acceptInvite: build.query<Partner, string>({
      query: (token) => ({ url: `/api/invites/${encodeURIComponent(token)}/accept`, method: 'POST' }),
      keepUnusedDataFor: 0,
    }),
    inviteStatus: build.query<{ status: InviteStatus }, string>({
      query: (token) => `/api/invites/${encodeURIComponent(token)}`,
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {
  usePartnersQuery,
  useStoredPartnersQuery,
  useRemovePartnerMutation,
  useInviteLinkQuery,
  useAcceptInviteQuery,
  useInviteStatusQuery,
} = partnersApi;
