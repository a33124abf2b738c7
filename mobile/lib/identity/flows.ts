import { fullName } from '@pickleball/core/account/fullName';
import type { Provider, SignInProviders } from '@pickleball/core/account/schema';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { browserFlow } from './browserFlow';
import type { IdentityFlow } from './types';

function googleFlow({
  webClientId,
  iosClientId,
}: NonNullable<SignInProviders['google']>): IdentityFlow | null {
  // Google's iOS library ends the app unless the build holds this client's URL scheme.
  if (Platform.OS === 'ios' && iosClientId !== process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID) return null;
  return async ({ hashedNonce }) => {
    // Importing it starts its native half, which Expo Go lacks.
    const { GoogleOneTapSignIn: google } = await import('react-native-nitro-google-signin');
    google.configure({ webClientId, iosClientId, nonce: await hashedNonce });
    await google.checkPlayServices();
    const { data } = await google.presentExplicitSignIn();
    // Only our own token is used from here on, so Google's is not left on the phone.
    await google.signOut().catch(() => {});
    return data ? { idToken: data.idToken } : null;
  };
}

const appleSheetFlow: IdentityFlow = async ({ hashedNonce }) => {
  try {
    const answer = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.FULL_NAME],
      nonce: await hashedNonce,
    });
    return {
      idToken: answer.identityToken!,
      code: answer.authorizationCode!,
      name: fullName(answer.fullName?.givenName, answer.fullName?.familyName),
    };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
};

function appleFlow({
  bundleId,
  servicesId,
  authorizeUrl,
}: NonNullable<SignInProviders['apple']>): IdentityFlow | null {
  // The sheet needs an entitlement that only a paid team's build has.
  if (Platform.OS === 'ios' && bundleId && process.env.EXPO_PUBLIC_APPLE_TEAM_ID) return appleSheetFlow;
  return servicesId ? browserFlow('apple', authorizeUrl, servicesId) : null;
}

/** A provider is null where the server has no client id for this platform. */
export function identityFlows({ google, apple }: SignInProviders): Record<Provider, IdentityFlow | null> {
  return { google: google && googleFlow(google), apple: apple && appleFlow(apple) };
}
