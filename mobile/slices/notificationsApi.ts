import { heldNewsSchema, type HeldNews, type News } from '@pickleball/core/notifications/news';
import type { StoredValue } from '@/services/storedValues';
import { baseApi } from './baseApi';

export const HELD_NEWS: StoredValue<HeldNews[]> = {
  key: 'news',
  scope: 'owner',
  schema: heldNewsSchema.array(),
  fallback: [],
};

const extraOptions = { background: true };

export const notificationsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    unseenNews: build.query<News[], void>({ query: () => '/api/notifications?show=unseen', extraOptions }),
    markAnnounced: build.mutation<void, string>({
      query: (id) => ({ url: `/api/notifications/${id}`, method: 'DELETE' }),
      extraOptions,
    }),
    markSeen: build.mutation<void, string[]>({
      query: (ids) => ({ url: '/api/notifications/seen', method: 'POST', body: { ids } }),
      extraOptions,
    }),
  }),
});
