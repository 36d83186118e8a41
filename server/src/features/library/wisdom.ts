import { wisdomRoutes } from '@stillpond/contract/routes/admin/wisdom';
import { getWisdomTitle } from '@stillpond/contract/rules/wisdomTitle';

import { matchValue } from '../../platform/admin/listing';
import {
  matchPublishStatus,
  resolvePublishedAt,
  toPublishingFields,
} from '../../platform/admin/publishing';
import { registerAdminResource } from '../../platform/admin/registerAdminResource';
import { toAdminRecord } from '../../platform/admin/resource';
import type { Server } from '../../platform/server';
import { toWisdomItem } from '../content/records';
import { assertUploaded } from '../uploads/assertUploaded';

export function registerWisdomRoutes(server: Server): void {
  registerAdminResource(server, wisdomRoutes, {
    table: 'wisdomItems',
    noun: 'wisdom item',
    getLabel: getWisdomTitle,
    selectRows: (db) => db.selectFrom('wisdomItems').selectAll(),
    searchColumns: ['text', 'attribution'],
    tieBreakColumn: 'position',
    listConditions: (query, now) => [
      matchValue('type', query.type),
      matchPublishStatus(query.status, now),
    ],
    toRecord: (row, now) => ({
      ...toWisdomItem(row),
      ...toAdminRecord(row),
      ...toPublishingFields(row.publishedAt, now),
    }),
    toColumns: async (input, { db, now }) => {
      const imageKey = input.type === 'photo' ? input.imageKey : null;
      await assertUploaded(db, { field: 'imageKey', key: imageKey, contentTypePrefix: 'image/' });
      return { ...input, imageKey, publishedAt: resolvePublishedAt(input.publishedAt, now) };
    },
  });
}
