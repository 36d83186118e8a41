import { text } from 'node:stream/consumers';

import promptForPassword from '@inquirer/password';

/** Prompts in a terminal, and otherwise reads the first line of standard input. */
export async function readSecretInput(message: string): Promise<string> {
  if (process.stdin.isTTY) {
    return promptForPassword({ message, mask: true });
  }
  const [firstLine = ''] = (await text(process.stdin)).split(/\r?\n/);
  return firstLine;
}
