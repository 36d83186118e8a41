import type { BlockedMember } from '@stillpond/contract/records/community';

import type { Database } from '../../platform/database/database';
import { ApiError } from '../../platform/errors';

export function listBlockedMembers(db: Database, blockerId: string): Promise<BlockedMember[]> {
  return db
    .selectFrom('blocks')
    .innerJoin('members', 'members.id', 'blocks.blockedId')
    .select(['members.id', 'members.displayName'])
    .where('blockerId', '=', blockerId)
    .orderBy('members.normalizedDisplayName')
    .execute();
}

export async function blockMember(
  db: Database,
  blockerId: string,
  memberId: string,
): Promise<void> {
  const { id: blockedId } = await db
    .selectFrom('members')
    .select('id')
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', 'That member is no longer here.'));
  if (blockedId === blockerId) {
    throw new ApiError('invalid_request', 'You cannot block yourself.');
  }
  await db
    .insertInto('blocks')
    .values({ blockerId, blockedId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function unblockMember(
  db: Database,
  blockerId: string,
  memberId: string,
): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', memberId)
    .execute();
}
