import type { SignInProviders } from '../account/schema';

/** The answer to `GET /api/config`. */
export type ServerConfig = {
  /** Where shared links point, with no trailing slash. */
  publicUrl: string;
  /** A template with {z}, {x} and {y}, or null when the map draws no streets. */
  tileUrl: string | null;
  /** Plain text. */
  tileAttribution: string;
  providers: SignInProviders;
};
