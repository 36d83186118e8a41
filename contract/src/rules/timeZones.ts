import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';

import type { Day, TimeOfDay } from '../fields';

dayjs.extend(utc);
dayjs.extend(timezone);

/** This locale formats a day as YYYY-MM-DD and a time as HH:mm. */
const ISO_LOCALE = 'sv';

export function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat(ISO_LOCALE, { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Without `timeZone`, uses the system's. */
export function getZonedDay(instant: Date, timeZone?: string): Day {
  return instant.toLocaleDateString(ISO_LOCALE, { timeZone });
}

export function getZonedTime(instant: Date, timeZone: string): TimeOfDay {
  return instant.toLocaleTimeString(ISO_LOCALE, { timeZone, timeStyle: 'short' });
}

/** The instant at which clocks in `timeZone` show `time` on `day`. */
export function getZonedInstant(day: Day, time: TimeOfDay, timeZone: string): Date {
  return dayjs.tz(`${day} ${time}`, timeZone).toDate();
}
