import { type EventPeriod, eventRoutes } from '@stillpond/contract/routes/admin/events';
import { sql } from 'kysely';

import { type Condition, MATCH_ALL, matchValue } from '../../platform/admin/listing';
import {
  matchPublishStatus,
  resolvePublishedAt,
  toPublishingFields,
} from '../../platform/admin/publishing';
import { registerAdminResource } from '../../platform/admin/registerAdminResource';
import { toAdminRecord } from '../../platform/admin/resource';
import type { Server } from '../../platform/server';
import { toEvent } from '../content/records';
import { requireGroup } from './groupReferences';

export function registerEventRoutes(server: Server): void {
  registerAdminResource(server, eventRoutes, {
    table: 'events',
    noun: 'event',
    getLabel: ({ title, groupName }) => (groupName ? `${title}, ${groupName}` : title),
    selectRows: (db) =>
      db
        .selectFrom('events')
        .leftJoin('groups', 'groups.id', 'events.groupId')
        .selectAll('events')
        .select('groups.name as groupName'),
    searchColumns: ['title', 'groupName', 'location', 'description'],
    listConditions: (query, now) => [
      matchValue('groupId', query.groupId),
      matchPublishStatus(query.status, now),
      matchPeriod(query.period, now),
    ],
    toRecord: (row, now) => ({
      ...toEvent(row),
      ...toAdminRecord(row),
      ...toPublishingFields(row.publishedAt, now),
      groupName: row.groupName,
      classWeek: row.classWeek,
    }),
    async toColumns(input, { db, now }, current) {
      if (input.groupId !== null) {
        await requireGroup(db, input.groupId);
      }
      return {
        ...input,
        startsAt: new Date(input.startsAt),
        endsAt: new Date(input.endsAt),
        publishedAt: resolvePublishedAt(input.publishedAt, now),
        // A class that leaves its group no longer follows any schedule.
        classWeek: input.groupId === current?.groupId ? current.classWeek : null,
      };
    },
  });
}

function matchPeriod(period: EventPeriod | undefined, now: Date): Condition {
  if (!period) {
    return MATCH_ALL;
  }
  return period === 'upcoming' ? sql`ends_at >= ${now}` : sql`ends_at < ${now}`;
}
