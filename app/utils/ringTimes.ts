import type { Day, TimeOfDay } from '@stillpond/contract/fields';
import { addDays, getLocalDay } from '@stillpond/contract/rules/days';
import dayjs from 'dayjs';

/** The instant at which the phone's clock shows `time` on `day`. */
export function getRingTime(day: Day, time: TimeOfDay): Date {
  return dayjs(`${day}T${time}`).toDate();
}

export function listFutureRingTimes(now: Date, time: TimeOfDay, days: readonly Day[]): Date[] {
  return days.map((day) => getRingTime(day, time)).filter((ringTime) => ringTime > now);
}

export function getNextDailyRingTime(now: Date, time: TimeOfDay): Date {
  const today = getLocalDay(now);
  const todayRingTime = getRingTime(today, time);
  return todayRingTime > now ? todayRingTime : getRingTime(addDays(today, 1), time);
}
