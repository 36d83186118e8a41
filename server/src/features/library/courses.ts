import type { Course } from '@stillpond/contract/records/course';
import { courseRoutes } from '@stillpond/contract/routes/admin/courses';
import { listAssignedTrackIds } from '@stillpond/contract/rules/coursePlan';
import { sql } from 'kysely';

import type { ChangeContext } from '../../platform/admin/auditLog';
import { matchArrayElement } from '../../platform/admin/listing';
import { registerAdminResource } from '../../platform/admin/registerAdminResource';
import { createFieldError, toAdminRecord } from '../../platform/admin/resource';
import type { Server } from '../../platform/server';
import { toCourse } from '../content/records';
import { resizeGroupSchedules } from '../groups/classEvents';
import { listCourseUsages } from './courseUsages';

export function registerCourseRoutes(server: Server): void {
  registerAdminResource(server, courseRoutes, {
    table: 'courses',
    noun: 'course',
    getLabel: (course) => course.name,
    selectRows: (db) => db.selectFrom('courses').selectAll(),
    searchColumns: ['name', 'description'],
    toRecord: (row) => ({ ...toCourse(row), ...toAdminRecord(row) }),
    toColumns: (input) => ({ ...input, plan: JSON.stringify(input.plan) }),
    afterSave: async (course, context, previous) => {
      await linkAssignedTracks(course, context);
      await resizeGroupSchedules(context, course, previous);
    },
    listUsages: (course, db) => listCourseUsages(db, course.id),
    beforeDelete: unlinkSharedContent,
  });
}

/** Adds the course to each track that its plan assigns, so that its participants can play them. */
async function linkAssignedTracks(course: Course, { db, now }: ChangeContext): Promise<void> {
  const trackIds = [...new Set(course.plan.flatMap(listAssignedTrackIds))];
  if (trackIds.length === 0) {
    return;
  }

  const tracks = await db
    .selectFrom('tracks')
    .select('id')
    .where('id', 'in', trackIds)
    .forKeyShare()
    .execute();
  const existingIds = new Set(tracks.map(({ id }) => id));
  const invalidIndex = course.plan.findIndex((week) =>
    listAssignedTrackIds(week).some((id) => !existingIds.has(id)),
  );
  if (invalidIndex !== -1) {
    const message = `A track in week ${invalidIndex + 1} has been deleted. Please choose another.`;
    throw createFieldError(`plan.${invalidIndex}.assignments`, message);
  }

  await db
    .updateTable('tracks')
    .set({
      courseIds: sql`array_append(course_ids, ${course.id})`,
      version: sql`version + 1`,
      updatedAt: now,
    })
    .where('id', 'in', trackIds)
    .where((expression) => expression.not(matchArrayElement('courseIds', course.id)))
    .execute();
}

/** Removes the course from the tracks and readings that it shares with other courses. */
async function unlinkSharedContent(course: Course, { db, now }: ChangeContext): Promise<void> {
  for (const table of ['tracks', 'readings'] as const) {
    await db
      .updateTable(table)
      .set({
        courseIds: sql`array_remove(course_ids, ${course.id})`,
        version: sql`version + 1`,
        updatedAt: now,
      })
      .where(matchArrayElement('courseIds', course.id))
      .execute();
  }
}
