import type { ServerConfig } from '@pickleball/core/common/config';
import { SERVER_URL } from '@/lib/serverAddress';
import { baseApi } from './baseApi';

export const configApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    config: build.query<ServerConfig, void>({ query: () => '/api/config', keepUnusedDataFor: 3600 }),
  }),
});

export const { useConfigQuery } = configApi;

/** Turns an app path, such as `/invite/abc`, into a link that opens for other people. */
export function usePublicLink(): (path: string) => string {
  const origin = useConfigQuery().data?.publicUrl ?? SERVER_URL;
  return (path) => origin + path;
}
