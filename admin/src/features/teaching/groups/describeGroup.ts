import type { Day, Instant } from '@stillpond/contract/fields';
import type { AdminGroup } from '@stillpond/contract/routes/admin/groups';
import { type CoursePosition, getCoursePosition } from '@stillpond/contract/rules/courseWeek';
import { getZonedDay, getZonedTime } from '@stillpond/contract/rules/timeZones';
import dayjs from 'dayjs';

import { formatCount, formatDay } from '../../../utils/format';

export function getGroupPosition(group: AdminGroup): CoursePosition {
  return getCoursePosition(group, getZonedDay(new Date(), group.timeZone));
}

/** Tells apart the terms of one group: "Tuesday evenings, Jan 2027". */
export function getGroupLabel({ name, startDate }: AdminGroup): string {
  return `${name}, ${dayjs(startDate).format('MMM YYYY')}`;
}

export function describeProgress(group: AdminGroup): string {
  const { phase, week } = getGroupPosition(group);
  const descriptions: Record<CoursePosition['phase'], string> = {
    before: `starts ${formatDay(group.startDate)}`,
    during: `week ${week} of ${group.weeks}`,
    break: `on a break after week ${week}`,
    after: 'finished',
  };
  return descriptions[phase];
}

function describePeople({ peopleCount, uses, maxUses }: AdminGroup): string {
  if (uses !== null && maxUses !== null) {
    return `${uses} of ${formatCount(maxUses, 'place')} used`;
  }
  if (peopleCount === 0) {
    return 'nobody has joined yet';
  }
  return `${formatCount(peopleCount, 'person has', 'people have')} joined`;
}

/** Formats as "Stress reduction · week 3 of 8 · 14 of 16 places used". */
export function describeGroup(group: AdminGroup): string {
  return [group.courseName, describeProgress(group), describePeople(group)].join(' · ');
}

/** Formats as "Tuesdays at 18:30". */
export function describeClassTime({ startDate, classTime }: AdminGroup): string {
  return `${dayjs(startDate).format('dddd')}s at ${classTime}`;
}

/** "America/New_York" gives "New York". */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.replace(/.*\//, '').replaceAll('_', ' ');
}

/** Formats as "1 hour 30 min". */
export function formatClassLength(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  const parts = [hours > 0 && formatCount(hours, 'hour'), minutes > 0 && `${minutes} min`];
  return parts.filter(Boolean).join(' ');
}

/** Formats as "Tue 19 Jan". */
export function formatClassDay(day: Day): string {
  return dayjs(day).format('ddd D MMM');
}

/** Formats as "Tue 19 Jan, 18:30". */
export function formatZonedInstant(instant: Instant, timeZone: string): string {
  const date = new Date(instant);
  return `${formatClassDay(getZonedDay(date, timeZone))}, ${getZonedTime(date, timeZone)}`;
}
