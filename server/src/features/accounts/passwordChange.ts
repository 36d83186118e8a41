import { assertStrongPassword, hashPassword } from '../../platform/auth/passwords';
import { queueMail } from '../../platform/mail/mailQueue';
import type { AccountContext } from './context';
import { createPasswordChangedMail } from './mails';
import type { MemberRow } from './members';

/** Ends every sign-in but `keptTokenId`, and every mailed code. `context.db` is a transaction. */
export async function replacePassword(
  context: AccountContext,
  { id, email, displayName }: MemberRow,
  password: string,
  keptTokenId: string | null,
): Promise<void> {
  const { db } = context;
  await assertStrongPassword(password, [email, displayName]);
  const passwordHash = await hashPassword(password);
  await db.updateTable('members').set({ passwordHash }).where('id', '=', id).execute();
  await db
    .deleteFrom('tokens')
    .where('memberId', '=', id)
    .where('id', 'is distinct from', keptTokenId)
    .execute();
  await db.deleteFrom('challenges').where('email', '=', email).execute();
  await queueMail(context, createPasswordChangedMail(email));
}
