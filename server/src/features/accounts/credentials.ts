import { verifyPassword } from '../../platform/auth/passwords';
import { HOUR_MS, MINUTE_MS } from '../../platform/clock';
import type { Database } from '../../platform/database/database';
import { ApiError } from '../../platform/errors';
import {
  assertAttemptsRemain,
  consumeAttempt,
  refundAttempt,
  type Throttle,
} from '../../platform/throttle';
import type { AccountContext } from './context';
import { findMemberByEmail, lockMemberByEmail, type MemberRow } from './members';

// All count wrong passwords only. One network is stopped before it can lock an account for
// others, and one account is stopped before it can lock out a class on the same network.
const NETWORK_THROTTLE: Throttle = { name: 'login-network', limit: 300, windowMs: 15 * MINUTE_MS };
const ACCOUNT_THROTTLE: Throttle = { name: 'login-account', limit: 100, windowMs: HOUR_MS };
const PAIR_THROTTLE: Throttle = { name: 'login-pair', limit: 10, windowMs: 15 * MINUTE_MS };

export interface Credentials {
  email: string;
  password: string;
  clientAddress: string;
}

function createCredentialsError(): ApiError {
  const message = 'That password does not match this e-mail address. Please try again.';
  return new ApiError('invalid_credentials', message, { fields: { password: message } });
}

async function checkCredentials(
  context: AccountContext,
  { email, password, clientAddress }: Credentials,
): Promise<MemberRow> {
  const pair = `${email} ${clientAddress}`;
  async function assertGuessesRemain(): Promise<void> {
    await assertAttemptsRemain(context, PAIR_THROTTLE, pair);
    await assertAttemptsRemain(context, ACCOUNT_THROTTLE, email);
  }

  await assertGuessesRemain();
  await consumeAttempt(context, NETWORK_THROTTLE, clientAddress);
  const member = await findMemberByEmail(context.db, email);
  if (!(await verifyPassword(member?.passwordHash, password)) || !member) {
    await consumeAttempt(context, PAIR_THROTTLE, pair);
    await consumeAttempt(context, ACCOUNT_THROTTLE, email);
    throw createCredentialsError();
  }
  // Guesses that were sent together all pass the first check.
  await assertGuessesRemain();
  await refundAttempt(context.db, NETWORK_THROTTLE, clientAddress);
  return member;
}

/** Runs `action` in a transaction, if the password is right and has not been changed meanwhile. */
export async function runWithCredentials<Result>(
  context: AccountContext,
  credentials: Credentials,
  action: (db: Database, member: MemberRow) => Promise<Result>,
): Promise<Result> {
  const { email, passwordHash } = await checkCredentials(context, credentials);
  return context.db.transaction().execute(async (db) => {
    const member = await lockMemberByEmail(db, email);
    if (member?.passwordHash !== passwordHash) throw createCredentialsError();
    return action(db, member);
  });
}
