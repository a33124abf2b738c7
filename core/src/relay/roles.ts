import { z } from 'zod';
import { tapSchema } from '../analysis/markSchema';
import { boardSchema } from '../assistant/schema';
import { idSchema, zeroOrOneSchema } from '../common/schema';
import { storedMatchSchema } from '../scoring/schema';

const shownSchema = z.object({
  /** Null while the recorder has no match to show. */
  match: storedMatchSchema.nullable(),
  /** What the players chose on the board, such as staying at their ends. */
  arrangement: z.object({ firstTeam: zeroOrOneSchema, dismissedBannerAt: z.number().optional() }).optional(),
});

const remoteViewSchema = shownSchema.extend({
  /** See `refusedTaps`. */
  duplicateId: idSchema.optional(),
  lostId: idSchema.optional(),
  /** The shared match does not say whether it is a session's. */
  canRematch: z.boolean().optional(),
});

const remoteTapSchema = z.object({
  /** The name of the score that the remote showed. */
  answers: z.string().max(80),
  /** The team that won the rally, or another button. */
  button: z.union([zeroOrOneSchema, z.enum(['undo', 'nextGame', 'rematch'])]),
});

const SCHEMAS = {
  assistant: { view: boardSchema, event: tapSchema },
  remote: { view: remoteViewSchema, event: remoteTapSchema },
  display: { view: shownSchema, event: z.never() },
  /** Another device of the member who is scoring. */
  follower: { view: shownSchema, event: z.object({ takeOverOn: idSchema }) },
};

export type Role = keyof typeof SCHEMAS;
export type ViewOf<R extends Role> = z.infer<(typeof SCHEMAS)[R]['view']>;
export type EventOf<R extends Role> = z.infer<(typeof SCHEMAS)[R]['event']>;

/** What each kind of second device is shown, and what it may send to the recorder. */
export const ROLES = SCHEMAS as { [R in Role]: { view: z.ZodType<ViewOf<R>>; event: z.ZodType<EventOf<R>> } };

export function byRole<Value>(make: (role: Role) => Value): Record<Role, Value> {
  return {
    assistant: make('assistant'),
    remote: make('remote'),
    display: make('display'),
    follower: make('follower'),
  };
}
