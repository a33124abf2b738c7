import { createPrivateKey } from 'node:crypto';
import { eq, isNull, type SQL } from 'drizzle-orm';
import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';
import type { App } from '../../http/types';
import type { Claims } from './providers';
import type { AuthSettings } from './settings';
import { appleGrants } from './tables';

const TIMEOUT_MS = 5000;
const tokensSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

async function askApple(
  settings: AuthSettings,
  url: string,
  clientId: string,
  fields: Record<string, string>,
): Promise<Response> {
  const secret = await new SignJWT({ iss: settings.APPLE_TEAM_ID, sub: clientId, aud: settings.APPLE_ISSUER })
    .setProtectedHeader({ alg: 'ES256', kid: settings.APPLE_KEY_ID })
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(createPrivateKey(settings.APPLE_PRIVATE_KEY ?? ''));
  const response = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams({ ...fields, client_id: clientId, client_secret: secret }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!response.ok)
    throw new Error(`Apple answered ${response.status}: ${(await response.text()).slice(0, 200)}`);
  return response;
}

/** Trades the code, which lasts five minutes, for the token that revoking needs. A failure never stops a sign-in. */
export async function keepAppleGrant(
  app: App,
  userId: string,
  claims: Claims,
  { code, redirectUri }: { code: string; redirectUri?: string },
): Promise<void> {
  const clientId = String(claims.aud);
  try {
    const response = await askApple(app.settings, app.settings.APPLE_TOKEN_URL, clientId, {
      grant_type: 'authorization_code',
      code,
      ...(redirectUri && { redirect_uri: redirectUri }),
    });
    const { refresh_token: refreshToken, id_token } = tokensSchema.parse(await response.json());
    if (decodeJwt(id_token).sub !== claims.sub) throw new Error('The code belongs to someone else');
    await app.db
      .insert(appleGrants)
      .values({ userId, clientId, refreshToken })
      .onConflictDoUpdate({ target: [appleGrants.userId, appleGrants.clientId], set: { refreshToken } });
  } catch (err) {
    app.log.warn({ err }, 'Apple grant not kept');
  }
}

async function revokeWhere(app: App, condition: SQL): Promise<void> {
  for (const { id, clientId, refreshToken } of await app.db.select().from(appleGrants).where(condition)) {
    try {
      await askApple(app.settings, app.settings.APPLE_REVOKE_URL, clientId, {
        token: refreshToken,
        token_type_hint: 'refresh_token',
      });
      await app.db.delete(appleGrants).where(eq(appleGrants.id, id));
    } catch (err) {
      app.log.warn({ err }, 'Apple grant not revoked yet');
    }
  }
}

export function revokeAppleGrants(app: App, userId: string): Promise<void> {
  return revokeWhere(app, eq(appleGrants.userId, userId));
}

/** Those of accounts that were deleted while Apple did not answer. */
export function revokeLeftOverGrants(app: App): Promise<void> {
  return revokeWhere(app, isNull(appleGrants.userId));
}
