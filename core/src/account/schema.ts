import { z } from 'zod';
import { idSchema, nameSchema, timestampSchema } from '../common/schema';
import { LANGUAGES } from '../common/language';
import { mediaKeySchema } from '../media/schema';

export const PROVIDERS = ['google', 'apple'] as const;
export type Provider = (typeof PROVIDERS)[number];

/** What other members see. `avatarUrl` is relative to the server's address. */
export const publicUserSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
});
export type PublicUser = z.infer<typeof publicUserSchema>;

export const userSchema = publicUserSchema.extend({
  locale: z.enum(LANGUAGES),
  isModerator: z.boolean(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const profileChangeSchema = z
  .object({
    displayName: nameSchema,
    locale: z.enum(LANGUAGES),
    avatarKey: mediaKeySchema.nullable(),
    /** The profile that the edit began from. A name or photo that has changed since is not overwritten. */
    seen: publicUserSchema.omit({ id: true }),
  })
  .partial();
export type ProfileChange = z.infer<typeof profileChangeSchema>;

export const signInSchema = z.object({
  idToken: z.string().min(1).max(8192),
  /** The secret whose SHA-256 the provider was given as its nonce. A token that holds a nonce needs it. */
  nonce: z.string().max(200).optional(),
  /** Apple's authorization code, and the address it was posted to if a browser took part. */
  code: z.string().max(8192).optional(),
  redirectUri: z.string().max(2000).optional(),
  /** Apple gives the name once, outside the token. Like `locale`, it only sets up a new account. */
  name: z.string().max(1000).optional(),
  locale: z.enum(LANGUAGES).default('en'),
});
export type SignInRequest = z.input<typeof signInSchema>;
export type SignedIn = { token: string; user: User };

/** A provider is null while it has no client id. */
export type SignInProviders = {
  google: { webClientId: string; iosClientId: string | null; authorizeUrl: string } | null;
  apple: { bundleId: string | null; servicesId: string | null; authorizeUrl: string } | null;
};
