import { type Expression, sql, type SqlBool } from 'kysely';

import type { TokenCaller } from '../../platform/auth/callers';

export interface Sharer {
  installId: string | null;
  memberId: string | null;
}

export function toSharer({ installId, member }: TokenCaller): Sharer {
  return { installId, memberId: member?.id ?? null };
}

/**
 * Matches one person's rows in `pending_shares` or `counted_sharers`. A member also owns what was
 * shared as a guest on any install where they are signed in.
 */
export function matchSharer({ installId, memberId }: Sharer): Expression<SqlBool> {
  if (memberId === null) {
    return sql`install_id = ${installId}`;
  }
  const installIds = sql`select install_id from tokens where member_id = ${memberId}`;
  return sql`(member_id = ${memberId} or (member_id is null and install_id in (${installIds})))`;
}
