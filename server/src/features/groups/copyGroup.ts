import type { AdminGroup, GroupInput } from '@stillpond/contract/routes/admin/groups';
import { mapDayToSchedule } from '@stillpond/contract/rules/classSchedule';
import { getZonedDay, getZonedInstant, getZonedTime } from '@stillpond/contract/rules/timeZones';

import type { ChangeContext } from '../../platform/admin/auditLog';
import { createRecord, readRecord } from '../../platform/admin/operations';
import { groupResource } from './groupResource';

/** People, codes and shared reviews stay with the source. */
export async function copyGroup(
  context: ChangeContext,
  sourceId: string,
  input: GroupInput,
): Promise<AdminGroup> {
  const source = await readRecord(groupResource, context, sourceId);
  const target = await createRecord(groupResource, context, input);
  await context.db
    .updateTable('accessCodes')
    .set({ maxUses: source.maxUses })
    .where('groupId', '=', target.id)
    .execute();
  await copyEventsAsDrafts(context, source, target);
  await copyHandoutsAsDrafts(context, source, target);
  return readRecord(groupResource, context, target.id);
}

async function copyEventsAsDrafts(
  { db, now }: ChangeContext,
  source: AdminGroup,
  target: AdminGroup,
): Promise<void> {
  function mapInstant(instant: Date): Date {
    const day = mapDayToSchedule(getZonedDay(instant, source.timeZone), source, target);
    return getZonedInstant(day, getZonedTime(instant, source.timeZone), target.timeZone);
  }

  const events = await db
    .selectFrom('events')
    .select(['title', 'description', 'location', 'url', 'startsAt', 'endsAt'])
    .where('groupId', '=', source.id)
    .where('classWeek', 'is', null)
    .execute();
  for (const event of events) {
    const times = { startsAt: mapInstant(event.startsAt), endsAt: mapInstant(event.endsAt) };
    await db
      .insertInto('events')
      .values({ ...event, ...times, groupId: target.id, updatedAt: now })
      .execute();
  }
}

async function copyHandoutsAsDrafts(
  { db, now }: ChangeContext,
  source: AdminGroup,
  target: AdminGroup,
): Promise<void> {
  const notices = await db
    .selectFrom('notices')
    .select(['text', 'handoutKey', 'showUntil'])
    .where('groupId', '=', source.id)
    .where('handoutKey', 'is not', null)
    .execute();
  for (const notice of notices) {
    const showUntil = mapDayToSchedule(notice.showUntil, source, target);
    await db
      .insertInto('notices')
      .values({ ...notice, showUntil, groupId: target.id, updatedAt: now })
      .execute();
  }
}
