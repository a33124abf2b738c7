import { z } from 'zod';
import { publicUserSchema } from '../account/schema';
import { timestampSchema } from '../common/schema';

export const INVITE_LIMITS = { tokenLength: 22, lifetimeDays: 7, openPerMember: 200 } as const;

/** The device chooses the token, so that a retry makes no second invite. */
export const inviteTokenSchema = z.object({
  token: z
    .string()
    .regex(
      new RegExp(`^[\\w-]{${INVITE_LIMITS.tokenLength}}$`),
      `must be ${INVITE_LIMITS.tokenLength} letters, digits, hyphens or underscores`,
    ),
});

/** An invite as its sender lists it. The id cannot be turned back into the link. */
export type OpenInvite = { id: string; createdAt: number; expiresAt: number };
export type InviteLink = OpenInvite & { url: string };
export type InviteStatus = 'open' | 'used' | 'expired';

export const partnerSchema = publicUserSchema.extend({ since: timestampSchema });
export type Partner = z.infer<typeof partnerSchema>;
