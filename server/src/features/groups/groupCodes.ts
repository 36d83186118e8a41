import type { Group } from '@stillpond/contract/records/group';
import type { Usage } from '@stillpond/contract/routes/admin/resource';
import { sql } from 'kysely';

import type { ChangeContext } from '../../platform/admin/auditLog';
import type { Database } from '../../platform/database/database';
import { CODE_PEOPLE_COUNT } from '../codes/codes';

/** Makes the group's codes unlock its course instead of `previousCourseId`. */
export async function moveCodesToCourse(
  { db, now }: ChangeContext,
  { id, courseId }: Group,
  previousCourseId: string,
): Promise<void> {
  const otherCourseIds = sql`array_remove(array_remove(course_ids, ${previousCourseId}), ${courseId})`;
  await db
    .updateTable('accessCodes')
    .set({
      courseIds: sql`array_prepend(${courseId}::uuid, ${otherCourseIds})`,
      version: sql`version + 1`,
      updatedAt: now,
    })
    .where('groupId', '=', id)
    .execute();
}

export async function listCodesInUse(db: Database, groupId: string): Promise<Usage[]> {
  const codes = await db
    .selectFrom('accessCodes')
    .select(['id', 'code'])
    .where('groupId', '=', groupId)
    .where('active', '=', true)
    .where(CODE_PEOPLE_COUNT, '>', 0)
    .orderBy('createdAt')
    .execute();
  return codes.map(({ id, code }) => ({
    label: `Code ${code}, which people have joined with (revoke it, or take it out of the group)`,
    path: `/codes/${id}`,
  }));
}

export async function deleteGroupCodes(db: Database, groupId: string): Promise<void> {
  await db.deleteFrom('accessCodes').where('groupId', '=', groupId).execute();
}
