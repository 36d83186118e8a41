import { createHmac } from 'node:crypto';

import { MAILED_CODE_MINUTES } from '@stillpond/contract/routes/accounts';
import { type Selectable, sql } from 'kysely';

import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../platform/clock';
import type { Database } from '../../platform/database/database';
import type { DB } from '../../platform/database/schema';
import { deriveKey } from '../../platform/encryption';
import { ApiError } from '../../platform/errors';
import { enqueueJob, type Job } from '../../platform/jobs/jobs';
import { consumeAttempt, refundAttempt, type Throttle } from '../../platform/throttle';
import type { AccountContext } from './context';
import { lockMemberByEmail, type MemberRow } from './members';

const MAX_FAILURES_PER_CODE = 5;

// A class on one Wi-Fi network shares an address, so the tight limits are those per mailbox.
const NETWORK_THROTTLE: Throttle = { name: 'code-network', limit: 300, windowMs: 15 * MINUTE_MS };
const MAILBOX_THROTTLE: Throttle = { name: 'code-mailbox', limit: 10, windowMs: HOUR_MS };
const GUESS_THROTTLE: Throttle = { name: 'code-guess', limit: 30, windowMs: DAY_MS };

export type Challenge = Selectable<DB['challenges']>;

export interface ChallengeAnswer {
  challengeId: string;
  code: string;
}

export const mailCodeJob: Job<{ challengeId: string }> = { name: 'mail_code' };

export function createInvalidCodeError(
  message = 'That code has expired. Please ask for a new one.',
): ApiError {
  return new ApiError('invalid_challenge', message, { fields: { code: message } });
}

/** Keyed, because all six-digit codes could be tried against a plain hash in a second. */
export function hashCode(secretKey: string, { challengeId, code }: ChallengeAnswer): string {
  return createHmac('sha256', deriveKey(secretKey, 'mailed codes'))
    .update(`${challengeId.toLowerCase()}:${code}`)
    .digest('base64url');
}

export async function throttleCodeRequest(
  context: AccountContext,
  email: string,
  clientAddress: string,
): Promise<void> {
  await consumeAttempt(context, NETWORK_THROTTLE, clientAddress);
  await consumeAttempt(context, MAILBOX_THROTTLE, email);
}

/** Only the job looks the address up, so a request does the same work with or without an account. */
export async function createChallenge(
  db: Database,
  { purpose, email }: Pick<Challenge, 'purpose' | 'email'>,
  now: Date,
): Promise<string> {
  const { id: challengeId } = await db
    .insertInto('challenges')
    .values({ purpose, email, expiresAt: addMilliseconds(now, MAILED_CODE_MINUTES * MINUTE_MS) })
    .returning('id')
    .executeTakeFirstOrThrow();
  await enqueueJob(db, mailCodeJob, { challengeId });
  return challengeId;
}

export async function requestCode(
  context: AccountContext,
  request: Pick<Challenge, 'purpose' | 'email'>,
  clientAddress: string,
): Promise<string> {
  await throttleCodeRequest(context, request.email, clientAddress);
  return createChallenge(context.db, request, context.clock.now());
}

/** Runs outside any transaction, so that a failure is always counted. */
async function checkAnswer(
  context: AccountContext,
  answer: ChallengeAnswer,
  purposes: Challenge['purpose'][],
): Promise<Challenge> {
  const codeHash = hashCode(context.config.secretKey, answer);
  const challenge = await context.db
    .updateTable('challenges')
    .set({ failureCount: sql`failure_count + (code_hash is distinct from ${codeHash})::integer` })
    .where('id', '=', answer.challengeId)
    .where('purpose', 'in', purposes)
    .where('failureCount', '<', MAX_FAILURES_PER_CODE)
    .where('expiresAt', '>', context.clock.now())
    .returningAll()
    .executeTakeFirst();
  if (!challenge) {
    throw createInvalidCodeError();
  }

  await consumeAttempt(context, GUESS_THROTTLE, challenge.email);
  if (challenge.codeHash !== codeHash) {
    throw createInvalidCodeError('That code is not right. Please use the newest e-mail from us.');
  }
  await refundAttempt(context.db, GUESS_THROTTLE, challenge.email);
  return challenge;
}

/**
 * Runs `action` in a transaction, if `answer` is right, and ends every challenge for the address.
 * If `action` rejects, the code can be used again.
 */
export async function redeemChallenge<Result>(
  context: AccountContext,
  answer: ChallengeAnswer,
  purposes: Challenge['purpose'][],
  action: (db: Database, challenge: Challenge, member?: MemberRow) => Promise<Result>,
): Promise<Result> {
  const challenge = await checkAnswer(context, answer, purposes);
  return context.db.transaction().execute(async (db) => {
    const member = await lockMemberByEmail(db, challenge.email);
    const openChallenges = await db
      .selectFrom('challenges')
      .select('id')
      .where('email', '=', challenge.email)
      .orderBy('id')
      .forUpdate()
      .execute();
    if (!openChallenges.some(({ id }) => id === challenge.id)) {
      throw createInvalidCodeError();
    }
    const result = await action(db, challenge, member);
    await db.deleteFrom('challenges').where('email', '=', challenge.email).execute();
    return result;
  });
}

export async function deleteExpiredChallenges(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('challenges').where('expiresAt', '<=', now).execute();
}
