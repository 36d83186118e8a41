import { queueMail } from '../../platform/mail/mailQueue';
import type { Server } from '../../platform/server';

/** Holds nothing that a participant wrote. */
export interface StaffAlert {
  subject: string;
  text: string;
  /** The console page to link to. */
  consolePath: string;
}

/** Mails everyone who has accepted their invitation to the console. */
export async function mailStaff(
  context: Pick<Server, 'db' | 'config'>,
  { subject, text, consolePath }: StaffAlert,
): Promise<void> {
  const link = `${context.config.publicUrl}/admin/#${consolePath}`;
  const staff = await context.db
    .selectFrom('staff')
    .select('email')
    .where('passwordHash', 'is not', null)
    .execute();
  for (const { email } of staff) {
    await queueMail(context, { to: email, subject, text: `${text}\n\n${link}` });
  }
}
