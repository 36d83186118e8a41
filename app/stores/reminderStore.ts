import { timeOfDaySchema } from '@stillpond/contract/fields';
import { z } from 'zod';
import { create } from 'zustand';

import { REMINDER_IDS } from '../constants/reminders';
import { openStoredValue } from '../services/storage/appStorage';
import type { ReminderId } from '../types/reminders';

const reminderSettingSchema = z.object({ isEnabled: z.boolean(), time: timeOfDaySchema });
export type ReminderSetting = z.infer<typeof reminderSettingSchema>;

const storedSettings = openStoredValue(
  'reminders',
  z.partialRecord(z.enum(REMINDER_IDS), reminderSettingSchema),
);

/** These settings stay on the phone, because its permission to notify does. */
export const useReminderStore = create<Partial<Record<ReminderId, ReminderSetting>>>(() => ({}));

export async function loadReminderSettings(): Promise<void> {
  useReminderStore.setState((await storedSettings.read()) ?? {});
}

/** Shows `setting` at once, then stores it. Undefined restores the default. */
export async function saveReminderSetting(
  id: ReminderId,
  setting: ReminderSetting | undefined,
): Promise<void> {
  useReminderStore.setState({ [id]: setting });
  await storedSettings.write(useReminderStore.getState());
}
