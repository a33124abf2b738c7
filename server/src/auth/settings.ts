import { z } from 'zod';

const address = z.url({ protocol: /^https?$/ });

export const authSettingsSchema = z.object({
  GOOGLE_WEB_CLIENT_ID: z.string().optional(),
  GOOGLE_IOS_CLIENT_ID: z.string().optional(),
  GOOGLE_ISSUER: address.default('https://accounts.google.com'),
  GOOGLE_KEYS_URL: address.default('https://www.googleapis.com/oauth2/v3/certs'),
  GOOGLE_AUTHORIZE_URL: address.default('https://accounts.google.com/o/oauth2/v2/auth'),
  APPLE_BUNDLE_ID: z.string().optional(),
  APPLE_SERVICES_ID: z.string().optional(),
  APPLE_ISSUER: address.default('https://appleid.apple.com'),
  APPLE_KEYS_URL: address.default('https://appleid.apple.com/auth/keys'),
  APPLE_AUTHORIZE_URL: address.default('https://appleid.apple.com/auth/authorize'),
  APPLE_TOKEN_URL: address.default('https://appleid.apple.com/auth/token'),
  APPLE_REVOKE_URL: address.default('https://appleid.apple.com/auth/revoke'),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  /** The text of the .p8 file. */
  APPLE_PRIVATE_KEY: z.string().optional(),
});
export type AuthSettings = z.infer<typeof authSettingsSchema>;
