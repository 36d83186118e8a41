import type { TimeOfDay } from '@stillpond/contract/fields';
import { PROFILE_ID } from '@stillpond/contract/rules/recordIds';
import { useState } from 'react';

import { REMINDER_DEFAULTS } from '../constants/reminders';
import { runWithFailureToast } from '../services/failureToast';
import { getReminder } from '../services/reminderService';
import { profileStore } from '../stores/recordStores';
import { updateReminder } from '../stores/reminderScheduling';
import { type ReminderSetting, useReminderStore } from '../stores/reminderStore';
import type { ReminderId } from '../types/reminders';
import { useRecord } from './useRecords';

interface ReminderControl extends ReminderSetting {
  /** Whether the latest attempt to turn the reminder on was refused. */
  isPermissionDenied: boolean;
  setEnabled: (isEnabled: boolean) => void;
  setTime: (time: TimeOfDay) => void;
}

export function useReminder(id: ReminderId): ReminderControl {
  const storedSetting = useReminderStore((state) => state[id]);
  const { record: profile } = useRecord(profileStore, PROFILE_ID);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  // On a new phone, the daily reminder starts from the time that was chosen on the last one.
  const profileTime = id === 'dailyPractice' ? profile?.reminderTime : null;
  const setting = storedSetting ?? {
    isEnabled: false,
    time: profileTime ?? REMINDER_DEFAULTS[id].time,
  };

  async function setEnabled(isEnabled: boolean): Promise<void> {
    setIsPermissionDenied(false);
    if (isEnabled && (await getReminder(id)?.requestPermission()) !== 'granted') {
      setIsPermissionDenied(true);
      return;
    }
    await updateReminder(id, { ...setting, isEnabled });
  }

  return {
    ...setting,
    isPermissionDenied,
    setEnabled: (isEnabled) => runWithFailureToast(setEnabled(isEnabled), 'setReminderEnabled'),
    setTime: (time) =>
      runWithFailureToast(updateReminder(id, { ...setting, time }), 'setReminderTime'),
  };
}
