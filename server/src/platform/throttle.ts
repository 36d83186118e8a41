import { sql } from 'kysely';

import { addMilliseconds, MINUTE_MS } from './clock';
import type { Database } from './database/database';
import { ApiError } from './errors';
import { hashSecret } from './secrets';
import type { Server } from './server';

/** Allows `limit` attempts per subject in a window that opens with the first one. */
export interface Throttle {
  name: string;
  limit: number;
  windowMs: number;
}

/**
 * Counts one attempt by `subject`, across all processes. Call it outside any transaction, since
 * a rollback would undo the count.
 *
 * @throws ApiError `rate_limited` when the attempt is over the limit.
 */
export async function consumeAttempt(
  { db, clock }: Pick<Server, 'db' | 'clock'>,
  throttle: Throttle,
  subject: string,
): Promise<void> {
  const now = clock.now();
  const isOpen = sql`throttle_windows.expires_at > ${now}`;
  const { attemptCount, expiresAt } = await db
    .insertInto('throttleWindows')
    .values({
      keyHash: hashKey(throttle, subject),
      attemptCount: 1,
      expiresAt: addMilliseconds(now, throttle.windowMs),
    })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet({
        attemptCount: sql`case when ${isOpen} then throttle_windows.attempt_count + 1 else 1 end`,
        expiresAt: sql`case when ${isOpen} then throttle_windows.expires_at else excluded.expires_at end`,
      }),
    )
    .returning(['attemptCount', 'expiresAt'])
    .executeTakeFirstOrThrow();
  if (attemptCount > throttle.limit) {
    throw createRateLimitError(expiresAt, now);
  }
}

/** Throws like `consumeAttempt`, but counts nothing. For throttles that count failures only. */
export async function assertAttemptsRemain(
  { db, clock }: Pick<Server, 'db' | 'clock'>,
  throttle: Throttle,
  subject: string,
): Promise<void> {
  const now = clock.now();
  const fullWindow = await db
    .selectFrom('throttleWindows')
    .select('expiresAt')
    .where('keyHash', '=', hashKey(throttle, subject))
    .where('attemptCount', '>=', throttle.limit)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (fullWindow) {
    throw createRateLimitError(fullWindow.expiresAt, now);
  }
}

/** Returns one consumed attempt, so that a success costs nothing. */
export async function refundAttempt(
  db: Database,
  throttle: Throttle,
  subject: string,
): Promise<void> {
  await db
    .updateTable('throttleWindows')
    .set((eb) => ({ attemptCount: eb('attemptCount', '-', 1) }))
    .where('keyHash', '=', hashKey(throttle, subject))
    .where('attemptCount', '>', 0)
    .execute();
}

export async function deleteExpiredWindows(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('throttleWindows').where('expiresAt', '<=', now).execute();
}

function hashKey(throttle: Throttle, subject: string): string {
  return hashSecret(`${throttle.name}:${subject}`);
}

function createRateLimitError(expiresAt: Date, now: Date): ApiError {
  const remainingMs = expiresAt.getTime() - now.getTime();
  const minutes = Math.ceil(remainingMs / MINUTE_MS);
  const delay = minutes === 1 ? 'a minute' : `${minutes} minutes`;
  return new ApiError('rate_limited', `That was a lot of tries. Please try again in ${delay}.`, {
    headers: { 'retry-after': String(Math.ceil(remainingMs / 1000)) },
  });
}
