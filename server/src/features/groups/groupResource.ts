import type { AdminGroup, GroupInput } from '@stillpond/contract/routes/admin/groups';
import { normalizeBreaks } from '@stillpond/contract/rules/classSchedule';
import { type Expression, sql } from 'kysely';

import type { ChangeContext } from '../../platform/admin/auditLog';
import { matchValue } from '../../platform/admin/listing';
import { type AdminResource, toAdminRecord } from '../../platform/admin/resource';
import type { Database } from '../../platform/database/database';
import { CODE_PEOPLE_COUNT, insertGeneratedCode } from '../codes/codes';
import { toGroup } from '../content/records';
import { requireCourses } from '../library/courseReferences';
import { updateClassEvents } from './classEvents';
import { deleteGroupCodes, listCodesInUse, moveCodesToCourse } from './groupCodes';

type GroupRow = Omit<AdminGroup, 'updatedAt'> & { createdAt: Date; updatedAt: Date };
type GroupResource = AdminResource<
  GroupRow,
  AdminGroup,
  GroupInput,
  { courseId?: string },
  GroupInput
>;

export const groupResource: GroupResource & { table: 'groups' } = {
  table: 'groups',
  noun: 'group',
  getLabel: (group) => group.name,
  selectRows: selectGroups,
  searchColumns: ['name', 'courseName', 'location', 'code'],
  listConditions: (query) => [matchValue('courseId', query.courseId)],
  toRecord: toAdminGroup,
  async toColumns(input, { db }) {
    const [course] = await requireCourses(db, 'courseId', [input.courseId]);
    return { ...input, breaks: normalizeBreaks({ ...input, weeks: course?.weeks ?? 0 }) };
  },
  afterSave: updateDependentRows,
  listUsages: (group, db) => listCodesInUse(db, group.id),
  beforeDelete: (group, { db }) => deleteGroupCodes(db, group.id),
};

function selectGroups(db: Database): Expression<GroupRow> {
  const groupCodes = db
    .selectFrom('accessCodes')
    .where('groupId', '=', sql.ref<string>('groups.id'))
    .where('active', '=', true);
  const invitationCode = groupCodes.selectAll().where('closed', '=', false).orderBy('createdAt');
  const peopleCount = sql<number>`coalesce(sum(${CODE_PEOPLE_COUNT}), 0)::integer`;
  return db
    .selectFrom('groups')
    .innerJoin('courses', 'courses.id', 'groups.courseId')
    .leftJoinLateral(invitationCode.limit(1).as('invitation'), (join) => join.onTrue())
    .selectAll('groups')
    .select(['courses.name as courseName', 'courses.weeks'])
    .select(['invitation.id as codeId', 'invitation.code', 'invitation.uses', 'invitation.maxUses'])
    .select(groupCodes.select(peopleCount.as('count')).$asScalar().$notNull().as('peopleCount'));
}

function toAdminGroup(row: GroupRow): AdminGroup {
  return {
    ...toGroup(row),
    ...toAdminRecord(row),
    classTime: row.classTime,
    classMinutes: row.classMinutes,
    timeZone: row.timeZone,
    location: row.location,
    url: row.url,
    courseName: row.courseName,
    weeks: row.weeks,
    peopleCount: row.peopleCount,
    code: row.code,
    codeId: row.codeId,
    uses: row.uses,
    maxUses: row.maxUses,
  };
}

async function updateDependentRows(
  group: AdminGroup,
  context: ChangeContext,
  previous: AdminGroup | null,
): Promise<void> {
  await updateClassEvents(context, group, previous);
  if (previous === null) {
    await insertGeneratedCode(context, { groupId: group.id, courseIds: [group.courseId] });
  } else if (previous.courseId !== group.courseId) {
    await moveCodesToCourse(context, group, previous.courseId);
  }
}
