import type { AccountCaller } from '../../platform/auth/callers';
import { assertStrongPassword, hashPassword } from '../../platform/auth/passwords';
import { ApiError } from '../../platform/errors';
import { queueMail } from '../../platform/mail/mailQueue';
import type { AccountContext } from './context';
import { runWithCredentials } from './credentials';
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

export async function changePassword(
  context: AccountContext,
  caller: AccountCaller,
  request: { currentPassword: string; password: string; clientAddress: string },
): Promise<void> {
  const credentials = { ...request, email: caller.member.email, password: request.currentPassword };
  try {
    await runWithCredentials(context, credentials, (db, member) =>
      replacePassword({ ...context, db }, member, request.password, caller.tokenId),
    );
  } catch (error) {
    if (!(error instanceof ApiError) || error.code !== 'invalid_credentials') {
      throw error;
    }
    const message = 'That is not your current password. Please try again.';
    throw new ApiError(error.code, message, { fields: { currentPassword: message } });
  }
}
