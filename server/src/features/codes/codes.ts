import { normalizeAccessCode } from '@stillpond/contract/rules/accessCode';
import { type Insertable, sql } from 'kysely';

import { type ChangeContext, writeAuditEntry } from '../../platform/admin/auditLog';
import type { DB } from '../../platform/database/schema';
import { ApiError } from '../../platform/errors';
import { generateCode } from './generateCode';

/** For a row of `access_codes`: its members, plus its installs on which no member is signed in. */
export const CODE_PEOPLE_COUNT = sql<number>`(
  (select count(*) from members where members.code_id = access_codes.id) +
  (select count(*) from installs where installs.code_id = access_codes.id and not exists (
    select from tokens where tokens.install_id = installs.id and tokens.member_id is not null
  ))
)`;

/** Returns the new code's id. */
export async function insertGeneratedCode(
  { db, now }: ChangeContext,
  fields: Omit<Insertable<DB['accessCodes']>, 'code' | 'normalizedCode'>,
): Promise<string> {
  const code = generateCode();
  const { id } = await db
    .insertInto('accessCodes')
    .values({ ...fields, code, normalizedCode: normalizeAccessCode(code), updatedAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/**
 * Closes a code and returns the id of its successor. The successor inherits `uses`, so that
 * `maxUses` limits the people of both codes together.
 */
export async function replaceCode(context: ChangeContext, codeId: string): Promise<string> {
  const { code, ...inheritedFields } = await context.db
    .updateTable('accessCodes')
    .set({ closed: true, version: sql`version + 1`, updatedAt: context.now })
    .where('id', '=', codeId)
    .where('closed', '=', false)
    .returning(['code', 'label', 'courseIds', 'groupId', 'validFrom', 'validTo', 'maxUses', 'uses'])
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', 'That code has already been replaced or deleted.'),
    );
  await writeAuditEntry(context, { action: 'replaced', noun: 'code', label: code });
  return insertGeneratedCode(context, inheritedFields);
}
