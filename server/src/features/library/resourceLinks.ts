import { resourceLinkRoutes } from '@stillpond/contract/routes/admin/resourceLinks';

import { matchValue } from '../../platform/admin/listing';
import {
  matchPublishStatus,
  resolvePublishedAt,
  toPublishingFields,
} from '../../platform/admin/publishing';
import { registerAdminResource } from '../../platform/admin/registerAdminResource';
import { toAdminRecord } from '../../platform/admin/resource';
import type { Server } from '../../platform/server';
import { toResource } from '../content/records';

export function registerResourceLinkRoutes(server: Server): void {
  registerAdminResource(server, resourceLinkRoutes, {
    table: 'resources',
    noun: 'resource',
    getLabel: (link) => link.title,
    selectRows: (db) => db.selectFrom('resources').selectAll(),
    searchColumns: ['title', 'category', 'url', 'note'],
    tieBreakColumn: 'position',
    listConditions: (query, now) => [
      matchValue('category', query.category),
      matchPublishStatus(query.status, now),
    ],
    toRecord: (row, now) => ({
      ...toResource(row),
      ...toAdminRecord(row),
      ...toPublishingFields(row.publishedAt, now),
    }),
    toColumns: (input, { now }) => ({
      ...input,
      publishedAt: resolvePublishedAt(input.publishedAt, now),
    }),
  });
}
