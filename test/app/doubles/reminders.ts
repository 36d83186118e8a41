import type {
  CreateReminder,
  ReminderDefinition,
  ReminderId,
  ReminderPermission,
} from '@stillpond/app/types/reminders';
import type { Day, TimeOfDay } from '@stillpond/contract/fields';

interface ScheduledReminder extends ReminderDefinition {
  time: TimeOfDay;
  days?: readonly Day[];
}

export class FakeReminders {
  /** The person's answer to the permission prompt. */
  permission: ReminderPermission = 'granted';
  permissionRequestCount = 0;
  readonly scheduled = new Map<ReminderId, ScheduledReminder>();

  createReminder: CreateReminder = (definition) => ({
    requestPermission: async () => {
      this.permissionRequestCount += 1;
      return this.permission;
    },
    schedule: async (time, days) => {
      this.scheduled.set(definition.id, { ...definition, time, days });
    },
    cancel: async () => {
      this.scheduled.delete(definition.id);
    },
  });
}
