import { Command } from 'commander';

import { registerChangeSecretCommand } from './commands/changeSecret';
import { registerCreateOwnerCommand } from './commands/createOwner';
import { registerPackCommands } from './commands/packs';
import { exitWithError } from './platform/exit';

const program = new Command('npm run admin --')
  .description('Manages a Stillpond server. Settings come from the environment or from .env.')
  .showHelpAfterError();

registerCreateOwnerCommand(program);
registerPackCommands(program);
registerChangeSecretCommand(program);

await program.parseAsync().catch(exitWithError);
