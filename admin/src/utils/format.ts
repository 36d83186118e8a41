import type { Day, Instant } from '@stillpond/contract/fields';
import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import { upperFirst } from 'es-toolkit';

dayjs.extend(relativeTime);

/** Formats as "19 Jan 2027". */
export function formatDay(day: Day): string {
  return dayjs(day).format('D MMM YYYY');
}

/** Formats as "Tue 19 Jan 2027, 18:30", in the browser's time zone. */
export function formatInstant(instant: Instant): string {
  return dayjs(instant).format('ddd D MMM YYYY, HH:mm');
}

/** Formats as "2 hours ago". */
export function formatTimeAgo(instant: Instant): string {
  return dayjs().diff(instant, 'minute') < 1 ? 'Just now' : upperFirst(dayjs(instant).fromNow());
}

/** Formats as "1 track" or "2 tracks". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Formats as "45 sec" under a minute, and otherwise as "12 min". */
export function formatDuration(durationSec: number): string {
  return durationSec < 60
    ? `${Math.round(durationSec)} sec`
    : `${Math.round(durationSec / 60)} min`;
}
