import type { TimeOfDay } from '@stillpond/contract/fields';

import type { ReminderId } from '../types/reminders';

interface ReminderDefaults {
  time: TimeOfDay;
  /** A key of `reminders:messages`. */
  message: 'practice' | 'post' | 'pause';
}

export const REMINDER_DEFAULTS: Record<ReminderId, ReminderDefaults> = {
  dailyPractice: { time: '07:00', message: 'practice' },
  weeklyPost: { time: '09:00', message: 'post' },
  breathingSpace1: { time: '10:30', message: 'pause' },
  breathingSpace2: { time: '15:00', message: 'pause' },
  breathingSpace3: { time: '19:00', message: 'pause' },
};

export const REMINDER_IDS = Object.keys(REMINDER_DEFAULTS) as ReminderId[];
