import { type Expression, sql, type SqlBool } from 'kysely';

import type { TokenCaller } from '../../platform/auth/callers';
import type { Database } from '../../platform/database/database';

/** Exactly one of the two is set. */
export interface Sender {
  memberId: string | null;
  installId: string | null;
}

export function toSender({ member, installId }: TokenCaller): Sender {
  return member ? { memberId: member.id, installId: null } : { memberId: null, installId };
}

/** Matches one person's rows in `contact_messages`. */
export function matchSender({ memberId, installId }: Sender): Expression<SqlBool> {
  return memberId === null ? sql`install_id = ${installId}` : sql`member_id = ${memberId}`;
}

/** Gives the messages that were sent as a guest on an install to the member who signs in there. */
export async function transferGuestMessages(
  db: Database,
  installId: string,
  memberId: string,
): Promise<void> {
  await db
    .updateTable('contactMessages')
    .set({ memberId, installId: null })
    .where('installId', '=', installId)
    .execute();
}
