import { Command } from 'commander';

import { registerChangeSecretCommand } from './commands/changeSecret';
import { registerCreateOwnerCommand } from './commands/createOwner';
import { exitWithError } from './platform/exit';

const program = new Command('npm run admin --')
  .description('Manages a Stillpond server. Settings come from the environment or from .env.')
  .showHelpAfterError();

registerCreateOwnerCommand(program);
registerChangeSecretCommand(program);

await program.parseAsync().catch(exitWithError);
