import type { AdminGroup } from '@stillpond/contract/routes/admin/groups';
import { normalizeAccessCode } from '@stillpond/contract/rules/accessCode';
import { addDays, getLocalDay } from '@stillpond/contract/rules/days';
import { getZonedInstant } from '@stillpond/contract/rules/timeZones';
import { groupResource } from '@stillpond/server/features/groups/groupResource';
import { upsertOwner } from '@stillpond/server/features/staff/accounts';
import type { ChangeContext } from '@stillpond/server/platform/admin/auditLog';
import { createRecord } from '@stillpond/server/platform/admin/operations';

import type { SampleContext } from './context';
import { addSampleParticipants, SAMPLE_PARTICIPANT_COUNT } from './participants';

export const SAMPLE_OWNER = { email: 'owner@example.org', password: 'stones across the pond' };
export const SAMPLE_GROUP_CODE = 'T6RC-4MHW';

const TUESDAY = 2;

/** Adds the owner, and a group that is in its third week. */
export async function addSampleTeaching({
  db,
  clock,
  courseIds,
}: Pick<SampleContext, 'db' | 'clock' | 'courseIds'>): Promise<void> {
  const owner = await upsertOwner(db, { ...SAMPLE_OWNER, name: 'Maya Brook' });
  const context = { db, caller: owner, now: clock.now() };
  const group = await addGroup(context, courseIds[0]);
  const { id: codeId } = await db
    .updateTable('accessCodes')
    .set({ code: SAMPLE_GROUP_CODE, normalizedCode: normalizeAccessCode(SAMPLE_GROUP_CODE) })
    .set({ uses: SAMPLE_PARTICIPANT_COUNT })
    .where('groupId', '=', group.id)
    .returning('id')
    .executeTakeFirstOrThrow();
  await addSampleParticipants(context, group, codeId);
  await addEvents(context, group);
  await addNotice(context, group);
}

function addGroup(context: ChangeContext, courseId: string): Promise<AdminGroup> {
  const daysSinceTuesday = (context.now.getDay() + 7 - TUESDAY) % 7;
  const startDate = addDays(getLocalDay(context.now), -14 - daysSinceTuesday);
  return createRecord(groupResource, context, {
    name: 'Tuesday evening group',
    courseId,
    startDate,
    breaks: [addDays(startDate, 35)],
    classTime: '18:30',
    classMinutes: 150,
    timeZone: 'Europe/London',
    location: 'The Old Library, upstairs',
    url: null,
  });
}

async function addEvents({ db, now }: ChangeContext, group: AdminGroup): Promise<void> {
  function getTimes(
    dayOffset: number,
    startTime: string,
    endTime: string,
  ): { startsAt: Date; endsAt: Date } {
    const day = addDays(group.startDate, dayOffset);
    return {
      startsAt: getZonedInstant(day, startTime, group.timeZone),
      endsAt: getZonedInstant(day, endTime, group.timeZone),
    };
  }

  const practiceDay = {
    ...getTimes(46, '10:00', '16:00'),
    title: 'Day of practice',
    description: 'A quiet day together. Please bring lunch, a mat and something warm.',
    location: 'Mill Lane meeting house',
    groupId: group.id,
    publishedAt: now,
  };
  const openSitting = {
    ...getTimes(26, '09:00', '09:45'),
    title: 'Sunday morning sitting',
    description: 'Open to everyone who has taken a course with us. Your camera can stay off.',
    url: 'https://example.org/sunday-sitting',
    publishedAt: now,
  };
  const draft = { ...getTimes(84, '18:30', '20:30'), title: 'Reunion evening', groupId: group.id };
  await db.insertInto('events').values([practiceDay, openSitting, draft]).execute();
}

async function addNotice({ db, now }: ChangeContext, group: AdminGroup): Promise<void> {
  const text = 'We will be lying down for part of our next class. Please bring a blanket.';
  const showUntil = addDays(group.startDate, 21);
  await db
    .insertInto('notices')
    .values({ groupId: group.id, text, showUntil, publishedAt: now })
    .execute();
}
