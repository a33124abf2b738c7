import type { Command } from '../commands/command';

export const moderationCommands: Command[] = [];
