import type { Command } from 'commander';

export const feedKeyCommands: Command[] = [];
