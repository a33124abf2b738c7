import type { Provider, SignInProviders } from '@pickleball/core/account/schema';
import { browserFlow } from './browserFlow';
import type { IdentityFlow } from './types';

export function identityFlows({ google, apple }: SignInProviders): Record<Provider, IdentityFlow | null> {
  return {
    google: google && browserFlow('google', google.authorizeUrl, google.webClientId),
    apple: apple?.servicesId ? browserFlow('apple', apple.authorizeUrl, apple.servicesId) : null,
  };
}
