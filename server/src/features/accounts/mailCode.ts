import { randomInt } from 'node:crypto';

import { MAILED_CODE_LENGTH } from '@stillpond/contract/routes/accounts';

import { queueMail } from '../../platform/mail/mailQueue';
import { hashCode } from './challenges';
import type { AccountContext } from './context';
import { createAlreadyRegisteredMail, createCodeMail } from './mails';
import { findMemberByEmail } from './members';

function generateCode(): string {
  return String(randomInt(10 ** MAILED_CODE_LENGTH)).padStart(MAILED_CODE_LENGTH, '0');
}

/** Mails a code to a new address that registers, or to a member for any other purpose. */
export async function mailCode(context: AccountContext, challengeId: string): Promise<void> {
  const { db, config } = context;
  const challenge = await db
    .selectFrom('challenges')
    .selectAll()
    .where('id', '=', challengeId)
    .where('codeHash', 'is', null)
    .executeTakeFirst();
  if (!challenge) {
    return;
  }

  const { email, purpose, expiresAt } = challenge;
  const hasAccount = (await findMemberByEmail(db, email)) !== undefined;
  if (purpose !== 'register' && !hasAccount) {
    return;
  }
  if (purpose === 'register' && hasAccount) {
    return queueMail(context, createAlreadyRegisteredMail(email), expiresAt);
  }

  const code = generateCode();
  const codeHash = hashCode(config.secretKey, { challengeId, code });
  await db.updateTable('challenges').set({ codeHash }).where('id', '=', challengeId).execute();
  await queueMail(context, createCodeMail(challenge, code), expiresAt);
}
