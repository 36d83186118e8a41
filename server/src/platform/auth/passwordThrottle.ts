import { HOUR_MS, MINUTE_MS } from '../clock';
import { ApiError } from '../errors';
import type { Server } from '../server';
import { assertAttemptsRemain, consumeAttempt, refundAttempt, type Throttle } from '../throttle';
import { verifyPassword } from './passwords';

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

export function createCredentialsError(): ApiError {
  const message = 'That password does not match this e-mail address. Please try again.';
  return new ApiError('invalid_credentials', message, { fields: { password: message } });
}

/**
 * Returns the result of `findAccount` if the password is its own. Each `realm` counts separately.
 *
 * @throws ApiError `invalid_credentials` or `rate_limited`.
 */
export async function checkCredentials<Account extends { passwordHash: string | null }>(
  context: Pick<Server, 'db' | 'clock'>,
  realm: 'member' | 'staff',
  { email, password, clientAddress }: Credentials,
  findAccount: () => Promise<Account | undefined>,
): Promise<Account> {
  const accountKey = `${realm} ${email}`;
  const networkKey = `${realm} ${clientAddress}`;
  const pairKey = `${accountKey} ${clientAddress}`;
  async function assertGuessesRemain(): Promise<void> {
    await assertAttemptsRemain(context, PAIR_THROTTLE, pairKey);
    await assertAttemptsRemain(context, ACCOUNT_THROTTLE, accountKey);
  }

  await assertGuessesRemain();
  await consumeAttempt(context, NETWORK_THROTTLE, networkKey);
  const account = await findAccount();
  if (!(await verifyPassword(account?.passwordHash, password)) || !account) {
    await consumeAttempt(context, PAIR_THROTTLE, pairKey);
    await consumeAttempt(context, ACCOUNT_THROTTLE, accountKey);
    throw createCredentialsError();
  }
  // Guesses that were sent together all pass the first check.
  await assertGuessesRemain();
  await refundAttempt(context.db, NETWORK_THROTTLE, networkKey);
  return account;
}
