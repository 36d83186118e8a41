import type { Day, TimeOfDay } from '@stillpond/contract/fields';
import { PROFILE_ID } from '@stillpond/contract/rules/recordIds';
import { createStore } from 'zustand';

import { REMINDER_IDS } from '../constants/reminders';
import { getServices } from '../services/appServices';
import { getReminder } from '../services/reminderService';
import type { ReminderId } from '../types/reminders';
import { listPostDays } from '../utils/reminderDays';
import { createTaskQueue } from '../utils/taskQueue';
import { useContentStore } from './contentStore';
import { getCurrentCourse } from './currentCourse';
import { profileStore } from './recordStores';
import { type ReminderSetting, saveReminderSetting, useReminderStore } from './reminderStore';
import { useSessionStore } from './sessionStore';

/** A fingerprint of what each reminder was last given in this run of the app. */
const appliedScheduleStore = createStore<Partial<Record<ReminderId, string>>>(() => ({}));
const enqueueTask = createTaskQueue();

function getSchedule(id: ReminderId): { time: TimeOfDay; days?: Day[] } | null {
  const setting = useReminderStore.getState()[id];
  // Without access, Settings is out of reach, so a reminder could not be turned off.
  if (!setting?.isEnabled || useSessionStore.getState().access !== 'granted') {
    return null;
  }
  return id === 'weeklyPost'
    ? {
        time: setting.time,
        days: listPostDays(getCurrentCourse(), useContentStore.getState().blog, setting.time),
      }
    : { time: setting.time };
}

function applySchedule(id: ReminderId): Promise<void> {
  return enqueueTask(async () => {
    const schedule = getSchedule(id);
    // A dated reminder is an instant, so it must be scheduled again in a new time zone.
    const fingerprint = JSON.stringify([schedule, getServices().clock.now().getTimezoneOffset()]);
    if (fingerprint !== appliedScheduleStore.getState()[id]) {
      const reminder = getReminder(id);
      // If the call fails, the device's state is unknown, and the next attempt must not be skipped.
      appliedScheduleStore.setState({ [id]: undefined });
      await (schedule ? reminder?.schedule(schedule.time, schedule.days) : reminder?.cancel());
      appliedScheduleStore.setState({ [id]: fingerprint });
    }
  });
}

/** Brings the device's reminders in line with the settings, the course dates and the posts. */
export async function applyReminderSchedules(): Promise<void> {
  await Promise.all(REMINDER_IDS.map(applySchedule));
}

async function saveProfileReminderTime(reminderTime: TimeOfDay | null): Promise<void> {
  const profile = await profileStore.read(PROFILE_ID);
  const isMember = useSessionStore.getState().member !== null;
  // A guest's automatic profile must stay automatic, or it would replace their account's at sign-in.
  if (profile && (isMember || !profile.automatic)) {
    await profileStore.save({ ...profile, reminderTime, automatic: false });
  }
}

/** A failure takes the change back and rejects. */
export async function updateReminder(id: ReminderId, setting: ReminderSetting): Promise<void> {
  const previousSetting = useReminderStore.getState()[id];
  try {
    await saveReminderSetting(id, setting);
    await applySchedule(id);
  } catch (error) {
    await saveReminderSetting(id, previousSetting);
    throw error;
  }
  if (id === 'dailyPractice') {
    await saveProfileReminderTime(setting.isEnabled ? setting.time : null);
  }
}
