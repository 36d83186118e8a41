import type { MemberSession } from '@stillpond/contract/routes/accounts';

import { issueToken } from '../../platform/auth/tokens';
import type { Database } from '../../platform/database/database';
import { hashSecret } from '../../platform/secrets';
import { admitInstall, moveMemberToCode } from '../access/admissions';
import { transferGuestMessages } from '../contact/senders';
import type { MemberRow } from './members';

interface InstallReference {
  /** The `installId` that the app sends. */
  secret?: string | null;
  /** The `installs` row to use when there is no `secret`. */
  rowId?: string | null;
}

/** Returns the member's code id. A revoked code gives way to the one that the install has joined. */
async function replaceRevokedCode(
  db: Database,
  member: MemberRow,
  installSecret: string,
): Promise<string | null> {
  const activeCodes = db.selectFrom('accessCodes').select('id').where('active', '=', true);
  if (await activeCodes.where('id', '=', member.codeId).executeTakeFirst()) {
    return member.codeId;
  }

  const installCodeId = db
    .selectFrom('installs')
    .select('codeId')
    .where('secretHash', '=', hashSecret(installSecret));
  const installCode = await activeCodes.where('id', '=', installCodeId).executeTakeFirst();
  if (!installCode) {
    return member.codeId;
  }
  await moveMemberToCode(db, member.id, installCode.id);
  return installCode.id;
}

export async function createMemberSession(
  db: Database,
  member: MemberRow,
  { secret, rowId = null }: InstallReference,
  now: Date,
): Promise<MemberSession> {
  const codeId = secret ? await replaceRevokedCode(db, member, secret) : member.codeId;
  const installId = secret ? await admitInstall(db, secret, codeId) : rowId;
  if (installId !== null) {
    await transferGuestMessages(db, installId, member.id);
  }
  const accessCode = await db
    .selectFrom('accessCodes')
    .select('code')
    .where('id', '=', codeId)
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
