import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

const address = z.url({ protocol: /^https?$/ });

function isSigningKey(text: string): boolean {
  try {
    return createPrivateKey(text).asymmetricKeyDetails?.namedCurve === 'prime256v1';
  } catch {
    return false;
  }
}

export const authSettingsSchema = z
  .object({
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
    /** The text of the .p8 file. Its line breaks may be written as \n. */
    APPLE_PRIVATE_KEY: z
      .string()
      .overwrite((text) => text.replaceAll('\\n', '\n'))
      .refine(isSigningKey, 'must be the text of a .p8 key')
      .optional(),
  })
  .superRefine((settings, context) => {
    const need = (name: keyof typeof settings, reason: string): void => {
      if (!settings[name]) context.addIssue({ code: 'custom', path: [name], message: `is needed ${reason}` });
    };
    if (settings.GOOGLE_IOS_CLIENT_ID) need('GOOGLE_WEB_CLIENT_ID', 'for Google sign-in on every platform');
    if (settings.APPLE_BUNDLE_ID || settings.APPLE_SERVICES_ID)
      for (const name of ['APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'] as const)
        need(name, 'to revoke Apple sign-in when an account is deleted');
  });
export type AuthSettings = z.infer<typeof authSettingsSchema>;
