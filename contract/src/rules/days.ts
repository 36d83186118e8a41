import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

import type { Day } from '../fields';

dayjs.extend(utc);

const DAY_FORMAT = 'YYYY-MM-DD';

export const DAYS_PER_WEEK = 7;

/** The calendar day of `instant` in the device's time zone. */
export function getLocalDay(instant: Date | string): Day {
  return dayjs(instant).format(DAY_FORMAT);
}

// Day arithmetic runs in UTC, where daylight saving cannot shorten a day.

export function addDays(day: Day, dayCount: number): Day {
  return dayjs.utc(day).add(dayCount, 'day').format(DAY_FORMAT);
}

/** Negative when `endDay` is before `startDay`. */
export function countDaysBetween(startDay: Day, endDay: Day): number {
  return dayjs.utc(endDay).diff(dayjs.utc(startDay), 'day');
}
