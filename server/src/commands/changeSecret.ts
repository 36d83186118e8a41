import type { Command } from 'commander';

import { rewrapDataKey } from '../features/sync/dataKey';
import { parseSettings, readEnvironment } from '../platform/config';
import { OperatorError } from '../platform/errors';
import { readSecretInput } from './secretInput';
import { printLine, withDatabase } from './shared';

/** Asks twice in a terminal, because a mistyped secret would lock every journal for good. */
async function readNewSecret(): Promise<string> {
  const input = await readSecretInput('New secret');
  if (process.stdin.isTTY && input !== (await readSecretInput('New secret again'))) {
    throw new OperatorError('The two secrets differ. Nothing has changed.');
  }
  return parseSettings({ SECRET_KEY: input }, ['SECRET_KEY']).SECRET_KEY;
}

export function registerChangeSecretCommand(program: Command): void {
  program
    .command('change-secret')
    .description('replace the current SECRET_KEY with one from a prompt or standard input')
    .action(async () => {
      const { SECRET_KEY: secretKey } = parseSettings(readEnvironment(), ['SECRET_KEY']);
      const newSecretKey = await readNewSecret();
      await withDatabase((db) => rewrapDataKey(db, secretKey, newSecretKey));
      printLine('Done. Set SECRET_KEY to the new secret and restart every server process.');
      printLine('Keep the old secret for as long as you keep backups that were made with it.');
    });
}
