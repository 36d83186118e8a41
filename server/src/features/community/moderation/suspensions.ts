import type { AdminPage } from '@stillpond/contract/routes/admin/list';
import type { Suspension } from '@stillpond/contract/routes/admin/moderation';
import type { NotNull } from 'kysely';

import { type ChangeContext, writeAuditEntry } from '../../../platform/admin/auditLog';
import { fetchPage, type ListQuery } from '../../../platform/admin/listing';
import type { Database } from '../../../platform/database/database';
import { ApiError } from '../../../platform/errors';

export function listSuspensions(db: Database, query: ListQuery): Promise<AdminPage<Suspension>> {
  const rows = db
    .selectFrom('members')
    .select(['id', 'displayName', 'suspendedAt'])
    .where('suspendedAt', 'is not', null)
    .$narrowType<{ suspendedAt: NotNull }>();
  return fetchPage(db, { rows, query, searchColumns: ['displayName'] }, (row) => ({
    id: row.id,
    displayName: row.displayName,
    suspendedAt: row.suspendedAt.toISOString(),
  }));
}

export async function setSuspended(
  context: ChangeContext,
  memberId: string,
  isSuspended: boolean,
): Promise<void> {
  await context.db
    .updateTable('members')
    .set({ suspendedAt: isSuspended ? context.now : null })
    .where('id', '=', memberId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('not_found', 'That account has been deleted.'));
  // The entry does not name the member, because it outlives their account.
  const action = isSuspended ? 'suspended' : 'readmitted';
  await writeAuditEntry(context, { action, noun: 'member', label: '' });
}
