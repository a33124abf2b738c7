import { z } from 'zod';

/**
 * Every refusal's body. The app words it from `code`; `message` names the cause for developers.
 * Any route can answer `invalid_request`, `unauthorized`, `forbidden`, `not_found`, `conflict`, `too_large`,
 * `rate_limited`, `unavailable` or `internal`. A feature adds codes of its own.
 */
export const apiErrorSchema = z.object({ code: z.string(), message: z.string() });
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
