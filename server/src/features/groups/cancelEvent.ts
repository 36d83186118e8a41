import type { Cancellation } from '@stillpond/contract/routes/admin/events';
import { groupRoutes } from '@stillpond/contract/routes/admin/groups';
import { postponeClass } from '@stillpond/contract/rules/classSchedule';
import { getZonedDay } from '@stillpond/contract/rules/timeZones';

import { type ChangeContext, writeAuditEntry } from '../../platform/admin/auditLog';
import { readRecord, updateRecord } from '../../platform/admin/operations';
import { ApiError } from '../../platform/errors';
import { groupResource } from './groupResource';

const STALE_EVENT_MESSAGE = 'This has been changed or cancelled already. Please reload the page.';

export async function cancelEvent(
  context: ChangeContext,
  eventId: string,
  { postpones, noticeText, version }: Cancellation,
): Promise<void> {
  const { db, now } = context;
  const event = await db
    .selectFrom('events')
    .selectAll()
    .where('id', '=', eventId)
    .forUpdate()
    .executeTakeFirst();
  if (!event?.groupId) {
    throw new ApiError('not_found', STALE_EVENT_MESSAGE);
  }
  if (version !== undefined && version !== event.version) {
    throw new ApiError('edit_conflict', STALE_EVENT_MESSAGE);
  }

  const group = await readRecord(groupResource, context, event.groupId);
  if (postpones && event.classWeek !== null) {
    const resource = { ...groupResource, inputSchema: groupRoutes.create.body };
    const changes = { ...postponeClass(group, event.classWeek), version: group.version };
    await updateRecord(resource, context, group.id, changes);
  } else {
    await db.deleteFrom('events').where('id', '=', eventId).execute();
  }

  const showUntil = getZonedDay(event.startsAt > now ? event.startsAt : now, group.timeZone);
  await db
    .insertInto('notices')
    .values({ groupId: group.id, text: noticeText, showUntil, publishedAt: now, updatedAt: now })
    .execute();
  const label = `${event.title}, ${group.name}`;
  await writeAuditEntry(context, { action: 'cancelled', noun: 'event', label });
}
