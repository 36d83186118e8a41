import {
  checkCredentials,
  createCredentialsError,
  type Credentials,
} from '../../platform/auth/passwordThrottle';
import type { Database } from '../../platform/database/database';
import type { AccountContext } from './context';
import { findMemberByEmail, lockMemberByEmail, type MemberRow } from './members';

/** Runs `action` in a transaction, if the password is right and has not been changed meanwhile. */
export async function runWithCredentials<Result>(
  context: AccountContext,
  credentials: Credentials,
  action: (db: Database, member: MemberRow) => Promise<Result>,
): Promise<Result> {
  const { email, passwordHash } = await checkCredentials(context, 'member', credentials, () =>
    findMemberByEmail(context.db, credentials.email),
  );
  return context.db.transaction().execute(async (db) => {
    const member = await lockMemberByEmail(db, email);
    if (member?.passwordHash !== passwordHash) {
      throw createCredentialsError();
    }
    return action(db, member);
  });
}
