import type { SignInRequest } from '@pickleball/core/account/schema';

/** What a provider hands over. */
export type Credential = Pick<SignInRequest, 'idToken' | 'name' | 'code' | 'redirectUri'>;

export interface Attempt {
  /** A promise, so that a browser can open its window within the tap, before the hash is ready. */
  hashedNonce: Promise<string>;
  signal: AbortSignal;
}

/** Resolves to null when the user backs out. */
export type IdentityFlow = (attempt: Attempt) => Promise<Credential | null>;
