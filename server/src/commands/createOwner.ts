import { emailSchema, titleSchema } from '@stillpond/contract/fields';
import { newPasswordSchema } from '@stillpond/contract/routes/accounts';
import type { Command } from 'commander';
import type { z } from 'zod';

import { findStaffByEmail, upsertOwner } from '../features/staff/accounts';
import { OperatorError } from '../platform/errors';
import { readSecretInput } from './secretInput';
import { printLine, withDatabase } from './shared';

interface CreateOwnerOptions {
  name?: string;
  reset?: boolean;
}

export function registerCreateOwnerCommand(program: Command): void {
  program
    .command('create-owner')
    .description('create a console owner; the password comes from a prompt or standard input')
    .argument('<email>', 'the address to sign in with')
    .option('--name <name>', 'the name that participants see (default: taken from the address)')
    .option('--reset', 'if the account exists, make it an owner and replace its password')
    .action(createOwner);
}

async function createOwner(address: string, options: CreateOwnerOptions): Promise<void> {
  const email = parseInput('E-mail', emailSchema, address);
  const name = parseInput('Name', titleSchema.optional(), options.name);
  await withDatabase(async (db) => {
    if (!options.reset && (await findStaffByEmail(db, email))) {
      throw new OperatorError(`${email} already has an account. Add --reset to set its password.`);
    }
    const password = await readPassword();
    await db
      .transaction()
      .execute((transaction) => upsertOwner(transaction, { email, name, password }));
  });
  printLine(`${email} is an owner, and can sign in at /admin.`);
}

function parseInput<Value>(label: string, schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  throw new OperatorError(
    `${label}: ${result.error.issues.map(({ message }) => message).join(' ')}`,
  );
}

async function readPassword(): Promise<string> {
  const password = parseInput('Password', newPasswordSchema, await readSecretInput('Password'));
  if (process.stdin.isTTY && password !== (await readSecretInput('Password again'))) {
    throw new OperatorError('The two passwords differ. Nothing has changed.');
  }
  return password;
}
