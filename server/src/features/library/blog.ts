import { blogRoutes } from '@stillpond/contract/routes/admin/blog';

import { matchValue } from '../../platform/admin/listing';
import {
  matchPublishStatus,
  resolvePublishedAt,
  toPublishingFields,
} from '../../platform/admin/publishing';
import { registerAdminResource } from '../../platform/admin/registerAdminResource';
import { createFieldError, toAdminRecord } from '../../platform/admin/resource';
import type { Database } from '../../platform/database/database';
import type { Server } from '../../platform/server';
import { requireCourses } from './courseReferences';

export function registerBlogRoutes(server: Server): void {
  registerAdminResource(server, blogRoutes, {
    table: 'blogPosts',
    noun: 'blog post',
    getLabel: (post) => post.title,
    selectRows: (db) => db.selectFrom('blogPosts').selectAll(),
    searchColumns: ['title', 'bodyMarkdown'],
    tieBreakColumn: 'week',
    listConditions: (query, now) => [
      matchValue('courseId', query.courseId),
      matchValue('week', query.week),
      matchPublishStatus(query.status, now),
    ],
    toRecord: (row, now) => ({
      ...toAdminRecord(row),
      ...toPublishingFields(row.publishedAt, now),
      courseId: row.courseId,
      week: row.week,
      title: row.title,
      bodyMarkdown: row.bodyMarkdown,
      practices: row.practices,
    }),
    toColumns: async (input, { db, now }) => {
      await assertWeekInCourse(db, input.courseId, input.week);
      return { ...input, publishedAt: resolvePublishedAt(input.publishedAt, now) };
    },
  });
}

async function assertWeekInCourse(db: Database, courseId: string, week: number): Promise<void> {
  const [course] = await requireCourses(db, 'courseId', [courseId]);
  if (course && week > course.weeks) {
    throw createFieldError(
      'week',
      `This course has ${course.weeks} weeks. Please choose one of them.`,
    );
  }
}
