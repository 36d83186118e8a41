import { noticeRoutes } from '@stillpond/contract/routes/admin/notices';
import { getExcerpt } from '@stillpond/contract/rules/excerpt';
import { getZonedDay } from '@stillpond/contract/rules/timeZones';

import { matchValue } from '../../platform/admin/listing';
import {
  matchPublishStatus,
  resolvePublishedAt,
  toPublishingFields,
} from '../../platform/admin/publishing';
import { registerAdminResource } from '../../platform/admin/registerAdminResource';
import { createFieldError, toAdminRecord } from '../../platform/admin/resource';
import type { Server } from '../../platform/server';
import { assertUploaded } from '../uploads/assertUploaded';
import { requireGroup } from './groupReferences';

export function registerNoticeRoutes(server: Server): void {
  registerAdminResource(server, noticeRoutes, {
    table: 'notices',
    noun: 'notice',
    getLabel: (notice) => notice.title,
    selectRows: (db) =>
      db
        .selectFrom('notices')
        .innerJoin('groups', 'groups.id', 'notices.groupId')
        .selectAll('notices')
        .select(['groups.name as groupName', 'groups.timeZone']),
    searchColumns: ['text', 'groupName'],
    listConditions: (query, now) => [
      matchValue('groupId', query.groupId),
      matchPublishStatus(query.status, now),
    ],
    toRecord: (row, now) => ({
      ...toAdminRecord(row),
      ...toPublishingFields(row.publishedAt, now),
      groupId: row.groupId,
      groupName: row.groupName,
      text: row.text,
      title: getExcerpt(row.text),
      handoutKey: row.handoutKey,
      showUntil: row.showUntil,
      expired: row.showUntil < getZonedDay(now, row.timeZone),
    }),
    async toColumns(input, { db, now }) {
      const { timeZone } = await requireGroup(db, input.groupId);
      const handout = { field: 'handoutKey', key: input.handoutKey };
      await assertUploaded(db, { ...handout, contentTypePrefix: 'application/pdf' });

      const publishedAt = resolvePublishedAt(input.publishedAt, now);
      if (publishedAt && input.showUntil < getZonedDay(publishedAt, timeZone)) {
        const message = 'The notice would end before it appears. Please choose a later day.';
        throw createFieldError('showUntil', message);
      }
      return { ...input, publishedAt };
    },
  });
}
