import type { AdminCode, CodeInput } from '@stillpond/contract/routes/admin/codes';
import { normalizeAccessCode } from '@stillpond/contract/rules/accessCode';
import type { Insertable, Selectable } from 'kysely';

import type { ChangeContext } from '../../platform/admin/auditLog';
import { matchArrayElement, matchValue } from '../../platform/admin/listing';
import { type AdminResource, createFieldError, toAdminRecord } from '../../platform/admin/resource';
import type { Database } from '../../platform/database/database';
import type { DB } from '../../platform/database/schema';
import { ApiError } from '../../platform/errors';
import { getCodeStatus } from '../access/joinRules';
import { requireGroup } from '../groups/groupReferences';
import { requireCourseIds } from '../library/courseReferences';
import { CODE_PEOPLE_COUNT } from './codes';
import { generateCode } from './generateCode';
import { getJoinUrl } from './joinPage';

type CodeColumns = Insertable<DB['accessCodes']>;

interface CodeRow extends Selectable<DB['accessCodes']> {
  groupName: string | null;
  timeZone: string | null;
  peopleCount: number;
}

interface CodeFilters {
  groupId?: string;
  courseId?: string;
  active?: boolean;
}

type CodeResource = AdminResource<CodeRow, AdminCode, CodeInput, CodeFilters, CodeColumns>;

export function createCodeResource(publicUrl: string): CodeResource & { table: 'accessCodes' } {
  return {
    table: 'accessCodes',
    noun: 'code',
    getLabel: ({ code }) => code,
    selectRows: (db) =>
      db
        .selectFrom('accessCodes')
        .leftJoin('groups', 'groups.id', 'accessCodes.groupId')
        .selectAll('accessCodes')
        .select(['groups.name as groupName', 'groups.timeZone'])
        .select(CODE_PEOPLE_COUNT.as('peopleCount')),
    searchColumns: ['code', 'normalizedCode', 'label', 'groupName'],
    listConditions: (query) => [
      matchValue('groupId', query.groupId),
      matchArrayElement('courseIds', query.courseId),
      matchValue('active', query.active),
    ],
    toRecord: (row, now) => toAdminCode(row, now, publicUrl),
    toColumns: toCodeColumns,
  };
}

function toAdminCode(row: CodeRow, now: Date, publicUrl: string): AdminCode {
  return {
    ...toAdminRecord(row),
    code: row.code,
    label: row.label,
    courseIds: row.courseIds,
    groupId: row.groupId,
    groupName: row.groupName,
    validFrom: row.validFrom,
    validTo: row.validTo,
    maxUses: row.maxUses,
    uses: row.uses,
    closed: row.closed,
    active: row.active,
    status: getCodeStatus(row, now),
    peopleCount: row.peopleCount,
    joinUrl: getJoinUrl(publicUrl, row.code),
  };
}

async function toCodeColumns(
  input: CodeInput,
  { db }: ChangeContext,
  current: AdminCode | null,
): Promise<CodeColumns> {
  const code = input.code ?? current?.code ?? generateCode();
  const normalizedCode = normalizeAccessCode(code);
  if (normalizedCode !== normalizeAccessCode(current?.code ?? '')) {
    assertCodeIsUnused(current);
    await assertCodeIsUnique(db, normalizedCode);
  }
  const groupCourseIds = input.groupId ? [(await requireGroup(db, input.groupId)).courseId] : [];
  const courseIds = await requireCourseIds(db, [...input.courseIds, ...groupCourseIds]);
  return { ...input, code, normalizedCode, courseIds };
}

/** A phone renews its token with the text that it joined with, so new text would lock it out. */
function assertCodeIsUnused(current: AdminCode | null): void {
  if (!current || current.peopleCount === 0) {
    return;
  }
  const message = 'People have joined with this code. To give out another, use “Replace”.';
  throw createFieldError('code', message);
}

async function assertCodeIsUnique(db: Database, normalizedCode: string): Promise<void> {
  const duplicate = await db
    .selectFrom('accessCodes')
    .select('id')
    .where('normalizedCode', '=', normalizedCode)
    .executeTakeFirst();
  if (!duplicate) {
    return;
  }
  const message = 'That code already exists. Please choose another.';
  throw new ApiError('already_exists', message, { fields: { code: message } });
}
