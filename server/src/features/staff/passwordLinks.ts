import { addMilliseconds, DAY_MS, HOUR_MS } from '../../platform/clock';
import type { Database } from '../../platform/database/database';
import { ApiError } from '../../platform/errors';
import { queueMail } from '../../platform/mail/mailQueue';
import { createSecret, hashSecret } from '../../platform/secrets';
import type { Server } from '../../platform/server';
import { consumeAttempt, type Throttle } from '../../platform/throttle';
import { findStaffByEmail, type StaffRow } from './accounts';

const NETWORK_THROTTLE: Throttle = { name: 'staff-link-network', limit: 60, windowMs: HOUR_MS };
const MAILBOX_THROTTLE: Throttle = { name: 'staff-link-mailbox', limit: 5, windowMs: HOUR_MS };

const LINK_KINDS = {
  invitation: {
    lifetimeMs: 7 * DAY_MS,
    subject: 'Your invitation to the Stillpond console',
    opening:
      'You have been invited to the Stillpond console, where facilitators look after their groups and courses. Open this link to choose a password:',
    closing:
      'The link works once, for seven days. If you were not expecting it, you can ignore it.',
  },
  reset: {
    lifetimeMs: HOUR_MS,
    subject: 'Choose a new password for the Stillpond console',
    opening: 'Open this link to choose a new password for the Stillpond console:',
    closing:
      'The link works once, for an hour. If you did not ask for it, you can ignore it: your password has not changed.',
  },
};

export async function mailPasswordLink(
  { db, config, now }: Pick<Server, 'db' | 'config'> & { now: Date },
  staff: Pick<StaffRow, 'id' | 'email' | 'name'>,
  kind: keyof typeof LINK_KINDS,
): Promise<void> {
  const { lifetimeMs, subject, opening, closing } = LINK_KINDS[kind];
  const token = createSecret();
  const expiresAt = addMilliseconds(now, lifetimeMs);
  await db
    .insertInto('staffPasswordLinks')
    .values({ tokenHash: hashSecret(token), staffId: staff.id, expiresAt })
    .execute();

  // A fragment reaches no log. The token is not last, because mail clients trim a final "-".
  const url = `${config.publicUrl}/admin/#/password/${token}/choose`;
  const text = [`Hello ${staff.name},`, opening, url, closing].join('\n\n');
  await queueMail({ db, config }, { to: staff.email, subject, text }, expiresAt);
}

/** Does nothing visible to the caller when `email` has no account. */
export async function requestPasswordLink(
  context: Pick<Server, 'db' | 'clock' | 'config'>,
  email: string,
  clientAddress: string,
): Promise<void> {
  const { db, clock, config } = context;
  await consumeAttempt(context, NETWORK_THROTTLE, clientAddress);
  await consumeAttempt(context, MAILBOX_THROTTLE, email);
  const staff = await findStaffByEmail(db, email);
  if (!staff) {
    return;
  }
  const kind = staff.passwordHash === null ? 'invitation' : 'reset';
  await mailPasswordLink({ db, config, now: clock.now() }, staff, kind);
}

/**
 * Returns the account that a link belongs to. In a transaction, the lock makes the link single-use.
 *
 * @throws ApiError `invalid_challenge` if the link is unknown, used or expired.
 */
export async function lockLinkedStaff(db: Database, token: string, now: Date): Promise<StaffRow> {
  const staff = await db
    .selectFrom('staff')
    .innerJoin('staffPasswordLinks', 'staffPasswordLinks.staffId', 'staff.id')
    .selectAll('staff')
    .where('tokenHash', '=', hashSecret(token))
    .where('expiresAt', '>', now)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!staff) {
    const message = 'This link has expired or has been used. Please ask for a new one.';
    throw new ApiError('invalid_challenge', message);
  }
  return staff;
}

export async function deleteExpiredPasswordLinks(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('staffPasswordLinks').where('expiresAt', '<=', now).execute();
}
