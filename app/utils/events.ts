import type { Instant } from '@stillpond/contract/fields';
import type { CourseEvent } from '@stillpond/contract/records/content';
import { getLocalDay } from '@stillpond/contract/rules/days';

import { formatDateTime, formatTime } from './dateFormat';

function compareStartTimes(first: CourseEvent, second: CourseEvent): number {
  return Date.parse(first.startsAt) - Date.parse(second.startsAt);
}

export function hasEventEnded(event: CourseEvent, now: Instant): boolean {
  return Date.parse(event.endsAt) <= Date.parse(now);
}

/** Soonest first. An event that is under way still counts. */
export function listUpcomingEvents(events: readonly CourseEvent[], now: Instant): CourseEvent[] {
  return events.filter((event) => !hasEventEnded(event, now)).sort(compareStartTimes);
}

/** Latest first. */
export function listPastEvents(events: readonly CourseEvent[], now: Instant): CourseEvent[] {
  return events
    .filter((event) => hasEventEnded(event, now))
    .sort(compareStartTimes)
    .reverse();
}

export function findNextEvent(
  events: readonly CourseEvent[],
  now: Instant,
): CourseEvent | undefined {
  return listUpcomingEvents(events, now)[0];
}

/** "18:30 – 20:30". An end on a later day comes with its date. */
export function formatEventHours({ startsAt, endsAt }: CourseEvent): string {
  const endsOnSameDay = getLocalDay(startsAt) === getLocalDay(endsAt);
  return `${formatTime(startsAt)} – ${endsOnSameDay ? formatTime(endsAt) : formatDateTime(endsAt)}`;
}
