import { decryptBytes, deriveKey, encryptBytes } from '../encryption';
import { enqueueJob, type Job } from '../jobs/jobs';
import type { Server } from '../server';
import type { Mail, Mailer } from './mailer';

const KEY_PURPOSE = 'mail-queue';

/** The mail is encrypted, so that a database dump reveals no waiting sign-in code or link. */
const sendMailJob: Job<{ encryptedMail: string; expiresAtMs?: number }> = { name: 'send_mail' };

/**
 * Sends `mail` once `db`'s transaction commits, and retries for a day while SMTP is down.
 * Pass `expiresAt` for a mail that is useless after that time, such as a sign-in code.
 */
export function queueMail(
  { db, config }: Pick<Server, 'db' | 'config'>,
  mail: Mail,
  expiresAt?: Date,
): Promise<void> {
  const key = deriveKey(config.secretKey, KEY_PURPOSE);
  const encryptedMail = encryptBytes(key, JSON.stringify(mail)).toString('base64');
  return enqueueJob(db, sendMailJob, { encryptedMail, expiresAtMs: expiresAt?.getTime() });
}

export function registerMailDelivery({ jobs, clock, config }: Server, mailer: Mailer): void {
  const key = deriveKey(config.secretKey, KEY_PURPOSE);
  jobs.handle(sendMailJob, async ({ encryptedMail, expiresAtMs = Infinity }) => {
    if (clock.now().getTime() >= expiresAtMs) {
      return;
    }
    const mailJson = decryptBytes(key, Buffer.from(encryptedMail, 'base64')).toString();
    await mailer.send(JSON.parse(mailJson) as Mail);
  });
}
