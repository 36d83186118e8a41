import type { Day, TimeOfDay } from '@stillpond/contract/fields';

export type ReminderId =
  'dailyPractice' | 'weeklyPost' | 'breathingSpace1' | 'breathingSpace2' | 'breathingSpace3';

export type ReminderPermission = 'granted' | 'denied';

export interface ReminderDefinition {
  /** The same in every run of the app, so that an instance replaces what an earlier run scheduled. */
  id: ReminderId;
  title: string;
  body: string;
}

export interface Reminder {
  requestPermission: () => Promise<ReminderPermission>;
  /**
   * Replaces this reminder's schedule. It rings at `time` on the phone's clock: on each of `days`,
   * or every day without them.
   */
  schedule: (time: TimeOfDay, days?: readonly Day[]) => Promise<void>;
  cancel: () => Promise<void>;
}

export type CreateReminder = (definition: ReminderDefinition) => Reminder;
