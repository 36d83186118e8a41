import type { MemberSession } from '@stillpond/contract/routes/accounts';

import { issueToken } from '../../platform/auth/tokens';
import type { Database } from '../../platform/database/database';
import { admitInstall } from '../access/admissions';
import { transferGuestMessages } from '../contact/senders';
import type { MemberRow } from './members';

interface InstallReference {
  /** The `installId` that the app sends. */
  secret?: string | null;
  /** The `installs` row to use when there is no `secret`. */
  rowId?: string | null;
}

export async function createMemberSession(
  db: Database,
  member: MemberRow,
  { secret, rowId = null }: InstallReference,
  now: Date,
): Promise<MemberSession> {
  const installId = secret ? await admitInstall(db, secret, member.codeId) : rowId;
  if (installId !== null) await transferGuestMessages(db, installId, member.id);
  const accessCode = await db
    .selectFrom('accessCodes')
    .select('code')
    .where('id', '=', member.codeId)
    .executeTakeFirst();
  return {
    token: await issueToken(db, { memberId: member.id, installId }, now),
    codeUsed: accessCode?.code ?? null,
    member: {
      id: member.id,
      email: member.email,
      displayName: member.displayName,
      guidelinesAccepted: member.guidelinesAcceptedAt !== null,
      suspended: member.suspendedAt !== null,
    },
  };
}

export async function deleteToken(db: Database, tokenId: string): Promise<void> {
  await db.deleteFrom('tokens').where('id', '=', tokenId).execute();
}
