import type { Day, Instant, TimeOfDay } from '@stillpond/contract/fields';
import { countDaysBetween } from '@stillpond/contract/rules/days';
import dayjs from 'dayjs';
import { getCalendars, getLocales } from 'expo-localization';

import { i18n } from '../configs/i18n';

const DATE_STYLES = {
  /** Tue 19 Jan */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Tuesday 19 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Tuesday 19 January 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** 19 Jan 2027 */
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
  /** Tue */
  weekday: { weekday: 'short' },
  /** 19 */
  dayOfMonth: { day: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

const RELATIVE_DAY_KEYS = new Map([
  [-1, 'days.yesterday' as const],
  [0, 'days.today' as const],
  [1, 'days.tomorrow' as const],
]);

/** Constructing a formatter is slow on Hermes, and lists format a date for each row. */
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function formatInLocale(date: Date, options: Intl.DateTimeFormatOptions): string {
  const locale = getLocales()[0].languageTag;
  // A formatter keeps the time zone that it was constructed in, so the offset is part of the key.
  const cacheKey = JSON.stringify([locale, date.getTimezoneOffset(), options]);
  const formatter = formatterCache.get(cacheKey) ?? new Intl.DateTimeFormat(locale, options);
  formatterCache.set(cacheKey, formatter);
  return formatter.format(date);
}

/** Formats a day as it is, or an instant's day in the phone's time zone. */
export function formatDate(value: Day, style: keyof typeof DATE_STYLES = 'short'): string {
  // Unlike `new Date`, dayjs parses `YYYY-MM-DD` as local time, so the day cannot shift.
  return formatInLocale(dayjs(value).toDate(), DATE_STYLES[style]);
}

/** "Today", "Yesterday" or "Tomorrow", or else the date, with its year if that is not `today`'s. */
export function formatRelativeDay(day: Day, today: Day): string {
  const relativeKey = RELATIVE_DAY_KEYS.get(countDaysBetween(today, day));
  if (relativeKey) {
    return i18n.t(relativeKey);
  }
  return formatDate(day, dayjs(day).isSame(today, 'year') ? 'short' : 'withYear');
}

/** Follows the phone's time zone and its choice of a 12-hour or 24-hour clock. */
export function formatTime(instant: Instant): string {
  const { uses24hourClock } = getCalendars()[0];
  return formatInLocale(dayjs(instant).toDate(), {
    // With `timeStyle`, Hermes on iOS ignores `hourCycle`.
    hour: uses24hourClock === false ? 'numeric' : '2-digit',
    minute: '2-digit',
    ...(uses24hourClock === null ? {} : { hourCycle: uses24hourClock ? 'h23' : 'h12' }),
  });
}

export function formatTimeOfDay(time: TimeOfDay): string {
  // Any day on which no time zone changed its clocks will do.
  return formatTime(`2001-01-10T${time}`);
}

export function formatDateTime(instant: Instant): string {
  return `${formatDate(instant)}, ${formatTime(instant)}`;
}
