import type { Command } from '../commands/command';

export const venueCommands: Command[] = [];
