import type { Day } from '@stillpond/contract/fields';
import type { Course } from '@stillpond/contract/records/course';
import type { GroupInput } from '@stillpond/contract/routes/admin/groups';
import { listWeekStartDates } from '@stillpond/contract/rules/courseWeek';
import { getZonedInstant } from '@stillpond/contract/rules/timeZones';
import { isEqual } from 'es-toolkit';
import { sql } from 'kysely';

import type { ChangeContext } from '../../platform/admin/auditLog';
import { addMilliseconds, MINUTE_MS } from '../../platform/clock';
import type { Database } from '../../platform/database/database';

type Context = Pick<ChangeContext, 'db' | 'now'>;
type ScheduledGroup = GroupInput & { id: string; weeks: number };

interface PlannedClass {
  day: Day;
  times: { startsAt: Date; endsAt: Date };
  location: string | null;
  url: string | null;
}

/**
 * Applies the difference between two schedules to the group's class events. A class that a teacher
 * has edited or deleted stays that way, except for the fields that the difference covers. A class
 * that was rescheduled by hand keeps its times unless its week moves to another date.
 */
export async function updateClassEvents(
  context: Context,
  group: ScheduledGroup,
  previous: ScheduledGroup | null,
): Promise<void> {
  const previousClasses = previous ? planClasses(previous) : [];
  for (const [index, plannedClass] of planClasses(group).entries()) {
    const key = { groupId: group.id, classWeek: index + 1 };
    const previousClass = previousClasses[index];
    if (previousClass) {
      await updateClass(context, key, plannedClass, previousClass);
    } else {
      await insertClass(context, key, plannedClass);
    }
  }
  await context.db
    .deleteFrom('events')
    .where('groupId', '=', group.id)
    .where('classWeek', '>', group.weeks)
    .execute();
}

/** Adds or removes the last classes of a course's groups, after its length has changed. */
export async function resizeGroupSchedules(
  context: Context,
  course: Course,
  previous: Course | null,
): Promise<void> {
  if (!previous || previous.weeks === course.weeks) {
    return;
  }
  const groups = await context.db
    .selectFrom('groups')
    .selectAll()
    .where('courseId', '=', course.id)
    .forNoKeyUpdate()
    .execute();
  for (const group of groups) {
    const previousGroup = { ...group, weeks: previous.weeks };
    await updateClassEvents(context, { ...group, weeks: course.weeks }, previousGroup);
  }
}

function planClasses(group: ScheduledGroup): PlannedClass[] {
  const { classTime, classMinutes, timeZone, location, url } = group;
  return listWeekStartDates(group).map((day) => {
    const startsAt = getZonedInstant(day, classTime, timeZone);
    const endsAt = addMilliseconds(startsAt, classMinutes * MINUTE_MS);
    return { day, times: { startsAt, endsAt }, location, url };
  });
}

interface ClassKey {
  groupId: string;
  classWeek: number;
}

async function insertClass(
  { db, now }: Context,
  key: ClassKey,
  { times, location, url }: PlannedClass,
): Promise<void> {
  const title = `Class ${key.classWeek}`;
  await db
    .insertInto('events')
    .values({ ...key, ...times, title, location, url, publishedAt: now, updatedAt: now })
    .execute();
}

async function updateClass(
  { db, now }: Context,
  key: ClassKey,
  { day, times, location, url }: PlannedClass,
  previous: PlannedClass,
): Promise<void> {
  const needsNewTimes =
    day !== previous.day ||
    (!isEqual(times, previous.times) && (await startsAsPlanned(db, key, previous)));
  const changes = {
    ...(needsNewTimes && times),
    ...(location !== previous.location && { location }),
    ...(url !== previous.url && { url }),
  };
  if (Object.keys(changes).length === 0) {
    return;
  }
  await db
    .updateTable('events')
    .set({ ...changes, version: sql`version + 1`, updatedAt: now })
    .where((eb) => eb.and(key))
    .execute();
}

async function startsAsPlanned(
  db: Database,
  key: ClassKey,
  { times }: PlannedClass,
): Promise<boolean> {
  const event = await db
    .selectFrom('events')
    .select('id')
    .where((eb) => eb.and({ ...key, startsAt: times.startsAt }))
    .executeTakeFirst();
  return event !== undefined;
}
