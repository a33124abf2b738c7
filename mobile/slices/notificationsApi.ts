import type { Invitation } from '@pickleball/core/notifications/notifier';
import { baseApi } from './baseApi';

export const notificationsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    waitingInvitations: build.query<Invitation[], void>({
      query: () => '/api/notifications',
      extraOptions: { background: true },
    }),
    dismissInvitation: build.mutation<void, string>({
      query: (id) => ({ url: `/api/notifications/${id}`, method: 'DELETE' }),
      extraOptions: { background: true },
    }),
  }),
});
