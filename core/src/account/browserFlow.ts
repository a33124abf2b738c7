import { z } from 'zod';
import type { Provider } from './schema';
import { fullName } from './fullName';

/** Where a provider posts its answer, on our server. */
export const RETURN_PATH = '/auth/return';
/** The server hands an answer to a phone at this address, and to a browser tab on this channel. */
export const APP_RETURN_URL = 'pickleball://sign-in-return';
export const RETURN_CHANNEL = 'sign-in-return';
/** Starts the `state` of a flow that a phone began. */
export const APP_STATE_PREFIX = 'app.';

const field = z.string().max(8192);
export const providerAnswerSchema = z.object({
  state: field,
  id_token: field.optional(),
  code: field.optional(),
  /** JSON, from Apple, the first time only. */
  user: field.optional(),
  error: field.optional(),
});
export type ProviderAnswer = z.infer<typeof providerAnswerSchema>;

export interface AuthorizeRequest {
  clientId: string;
  redirectUri: string;
  state: string;
  nonce: string;
}

/** No email address is asked for, since none is used. */
const PROVIDER_PARAMETERS: Record<Provider, Record<string, string>> = {
  google: { response_type: 'id_token', scope: 'openid profile', prompt: 'select_account' },
  apple: { response_type: 'code id_token', scope: 'name' },
};

/** Spaces are written %20, because Apple does not read a plus as one. */
export function authorizeQuery(
  provider: Provider,
  { clientId, redirectUri, state, nonce }: AuthorizeRequest,
): string {
  const parameters = {
    ...PROVIDER_PARAMETERS[provider],
    response_mode: 'form_post',
    client_id: clientId,
    redirect_uri: redirectUri,
    state,
    nonce,
  };
  return Object.entries(parameters)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
}

export function isCancelled({ error }: ProviderAnswer): boolean {
  return error === 'access_denied' || error === 'user_cancelled_authorize';
}

const appleUserSchema = z.object({
  name: z.object({ firstName: z.string().nullish(), lastName: z.string().nullish() }),
});

export function nameInAnswer({ user = '' }: ProviderAnswer): string | undefined {
  try {
    const { name } = appleUserSchema.parse(JSON.parse(user));
    return fullName(name.firstName, name.lastName);
  } catch {
    return undefined;
  }
}
