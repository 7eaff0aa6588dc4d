import { Command } from 'commander';
import { exitOnStartupError } from '../errors';
import { feedKeyCommands } from './feedKey';
import { importCommands } from './import';

const program = new Command('npm run admin --').description('Operator commands for Marram');
for (const command of [...importCommands, ...feedKeyCommands]) program.addCommand(command);

await program.parseAsync().catch(exitOnStartupError);
