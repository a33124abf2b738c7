import linkedPaths from '@pickleball/core/linkedPaths.json';
import type { App } from '../http/types';

/** Phones read these to learn that this server's links may open the operator's app. */
export async function appLinkRoutes(app: App): Promise<void> {
  const { APPLE_TEAM_ID, APPLE_BUNDLE_ID, ANDROID_PACKAGE, ANDROID_CERT_SHA256 } = app.settings;

  app.get('/.well-known/apple-app-site-association', async () => ({
    applinks: {
      details: APPLE_BUNDLE_ID
        ? [
            {
              appIDs: [`${APPLE_TEAM_ID}.${APPLE_BUNDLE_ID}`],
              components: linkedPaths.map((path) => ({ '/': `${path}*` })),
            },
          ]
        : [],
    },
  }));

  app.get('/.well-known/assetlinks.json', async () =>
    ANDROID_PACKAGE
      ? [
          {
            relation: ['delegate_permission/common.handle_all_urls'],
            target: {
              namespace: 'android_app',
              package_name: ANDROID_PACKAGE,
              sha256_cert_fingerprints: ANDROID_CERT_SHA256,
            },
          },
        ]
      : [],
  );
}
