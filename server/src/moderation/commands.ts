import { eq } from 'drizzle-orm';
import { idSchema } from '@pickleball/core/common/schema';
import { comparable } from '@pickleball/core/common/text';
import type { Command } from '../commands/command';
import { users } from '../account/tables';

const HOW_TO_FIND_ID =
  'A member finds their id on the /moderation page, and the members command lists ids by name.';

/** Takes an id and never a name, since anyone can take another member's name. */
function roleCommand(name: string, summary: string, isModerator: boolean): Command {
  return {
    name,
    parameters: ['<member-id>'],
    summary,
    async run({ db, print }, [typed = '']) {
      const id = idSchema.safeParse(comparable(typed)).data;
      if (!id) throw new Error(`${typed} is not a member id. ${HOW_TO_FIND_ID}`);
      const [member] = await db.update(users).set({ isModerator }).where(eq(users.id, id)).returning();
      if (!member) throw new Error(`No member has the id ${id}. ${HOW_TO_FIND_ID}`);
      print(`${member.displayName} (${id}) is ${isModerator ? 'a' : 'not a'} moderator.`);
    },
  };
}

export const moderationCommands: Command[] = [
  roleCommand('add-moderator', 'Let a member decide venue requests and hide content', true),
  roleCommand('remove-moderator', 'Make a moderator an ordinary member again', false),
];
