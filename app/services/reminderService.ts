import type { Day, TimeOfDay } from '@stillpond/contract/fields';
import dayjs from 'dayjs';

import { i18n } from '../configs/i18n';
import { REMINDER_DEFAULTS } from '../constants/reminders';
import type { Reminder, ReminderId } from '../types/reminders';
import { getNextDailyRingTime, getRingTime } from '../utils/ringTimes';
import { getServices } from './appServices';
import { addToCalendar } from './calendarService';

const CALENDAR_ENTRY_MINUTES = 10;

function getReminderTitle(id: ReminderId): string {
  return i18n.t(`reminders:messages.${REMINDER_DEFAULTS[id].message}`);
}

/** Whether the entry point handed in an implementation of reminders. */
export function areRemindersAvailable(): boolean {
  return getServices().createReminder !== undefined;
}

export function getReminder(id: ReminderId): Reminder | undefined {
  return getServices().createReminder?.({
    id,
    title: getReminderTitle(id),
    body: i18n.t('reminders:messages.body'),
  });
}

/** Repeats on `weeklyDays`, which must be a week apart, or every day when there are none. */
export function addReminderToCalendar(
  id: ReminderId,
  time: TimeOfDay,
  weeklyDays: readonly Day[],
): Promise<void> {
  const [firstDay] = weeklyDays;
  const startsAt = firstDay
    ? getRingTime(firstDay, time)
    : getNextDailyRingTime(getServices().clock.now(), time);

  return addToCalendar({
    title: getReminderTitle(id),
    startsAt: startsAt.toISOString(),
    endsAt: dayjs(startsAt).add(CALENDAR_ENTRY_MINUTES, 'minute').toISOString(),
    repeat: firstDay ? { frequency: 'weekly', count: weeklyDays.length } : { frequency: 'daily' },
  });
}
