import type { ServerConfig } from '@pickleball/core/common/config';
import { publicProviders } from '../account/auth/providers';
import { publicUrlOf } from '../http/publicUrl';
import type { App } from '../http/types';

export async function configRoutes(app: App): Promise<void> {
  const { TILE_URL, TILE_ATTRIBUTION } = app.settings;
  app.get('/api/config', async (request): Promise<ServerConfig> => ({
    publicUrl: publicUrlOf(request),
    tileUrl: TILE_URL === 'none' ? null : TILE_URL,
    tileAttribution: TILE_ATTRIBUTION,
    providers: publicProviders(app.settings),
  }));
}
