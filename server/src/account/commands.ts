import { asc } from 'drizzle-orm';
import { comparable } from '@pickleball/core/common/text';
import type { Command } from '../commands/command';
import { users } from './tables';

export const userCommands: Command[] = [
  {
    name: 'members',
    parameters: ['[name]'],
    summary: 'List members with their ids, or those whose name holds the given text',
    async run({ db, print }, [name = '']) {
      const all = await db.select().from(users).orderBy(asc(users.createdAt));
      const found = all.filter(({ displayName }) => comparable(displayName).includes(comparable(name)));
      for (const { id, createdAt, isModerator, displayName } of found)
        print([id, createdAt.toISOString(), isModerator ? 'moderator' : 'member', displayName].join('\t'));
      if (found.length === 0) print('No member was found.');
    },
  },
];
