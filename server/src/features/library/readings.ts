import { readingRoutes } from '@stillpond/contract/routes/admin/readings';

import { matchArrayElement } from '../../platform/admin/listing';
import {
  matchPublishStatus,
  resolvePublishedAt,
  toPublishingFields,
} from '../../platform/admin/publishing';
import { registerAdminResource } from '../../platform/admin/registerAdminResource';
import { toAdminRecord } from '../../platform/admin/resource';
import type { Server } from '../../platform/server';
import { toReading } from '../content/records';
import { requireCourseIds } from './courseReferences';

export function registerReadingRoutes(server: Server): void {
  registerAdminResource(server, readingRoutes, {
    table: 'readings',
    noun: 'reading',
    getLabel: (reading) => reading.title,
    selectRows: (db) => db.selectFrom('readings').selectAll(),
    searchColumns: ['title', 'topic', 'bodyMarkdown'],
    tieBreakColumn: 'title',
    listConditions: (query, now) => [
      matchArrayElement('courseIds', query.courseId),
      matchPublishStatus(query.status, now),
    ],
    toRecord: (row, now) => ({
      ...toReading(row),
      ...toAdminRecord(row),
      ...toPublishingFields(row.publishedAt, now),
    }),
    toColumns: async (input, { db, now }) => ({
      ...input,
      courseIds: await requireCourseIds(db, input.courseIds),
      publishedAt: resolvePublishedAt(input.publishedAt, now),
    }),
  });
}
