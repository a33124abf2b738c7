import { createHash } from 'node:crypto';
import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload } from 'jose';
import type { Provider, SignInProviders } from '@pickleball/core/account/schema';
import { ApiError } from '../../http/errors';
import type { AuthSettings } from './settings';

export type Claims = JWTPayload & { sub: string };

export function publicProviders(settings: AuthSettings): SignInProviders {
  const { GOOGLE_WEB_CLIENT_ID: webClientId, GOOGLE_IOS_CLIENT_ID: iosClientId = null } = settings;
  const { APPLE_BUNDLE_ID: bundleId = null, APPLE_SERVICES_ID: servicesId = null } = settings;
  return {
    google: webClientId ? { webClientId, iosClientId, authorizeUrl: settings.GOOGLE_AUTHORIZE_URL } : null,
    apple:
      bundleId || servicesId ? { bundleId, servicesId, authorizeUrl: settings.APPLE_AUTHORIZE_URL } : null,
  };
}

/** Ties a token to the app that asked for it, so one copied on its way back is useless. */
export function checkNonce(claims: Claims, nonce: string | undefined): void {
  if (claims.nonce !== (nonce && createHash('sha256').update(nonce).digest('hex')))
    throw new ApiError(401, 'identity_refused', 'The identity token was refused: its nonce does not match');
}

export function createVerifier(
  provider: Provider,
  settings: AuthSettings,
): (idToken: string) => Promise<Claims> {
  const { issuer, keysUrl, clientIds } = {
    google: {
      // Google writes its issuer with or without the scheme.
      issuer: [settings.GOOGLE_ISSUER, settings.GOOGLE_ISSUER.replace('https://', '')],
      keysUrl: settings.GOOGLE_KEYS_URL,
      clientIds: [settings.GOOGLE_WEB_CLIENT_ID, settings.GOOGLE_IOS_CLIENT_ID],
    },
    apple: {
      issuer: [settings.APPLE_ISSUER],
      keysUrl: settings.APPLE_KEYS_URL,
      clientIds: [settings.APPLE_BUNDLE_ID, settings.APPLE_SERVICES_ID],
    },
  }[provider];
  const audience = clientIds.filter((id) => id !== undefined);
  const remoteKeys = createRemoteJWKSet(new URL(keysUrl));
  const keys = (...token: Parameters<typeof remoteKeys>): ReturnType<typeof remoteKeys> =>
    remoteKeys(...token).catch((error: unknown) => {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys)
        throw error;
      throw new ApiError(503, 'provider_unavailable', `The keys of ${provider} could not be fetched`);
    });

  return async (idToken) => {
    if (audience.length === 0)
      throw new ApiError(400, 'provider_off', `Sign-in with ${provider} is not set up`);
    try {
      const options = { issuer, audience, algorithms: ['RS256'], requiredClaims: ['sub', 'exp'] };
      return (await jwtVerify<Claims>(idToken, keys, options)).payload;
    } catch (error) {
      if (!(error instanceof errors.JOSEError)) throw error;
      throw new ApiError(401, 'identity_refused', `The identity token was refused: ${error.message}`);
    }
  };
}
