import { i18n } from '@stillpond/app/configs/i18n';
import type { Reminder, ReminderDefinition } from '@stillpond/app/types/reminders';
import { listFutureRingTimes } from '@stillpond/app/utils/ringTimes';
import type { Day, TimeOfDay } from '@stillpond/contract/fields';
import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  requestPermissionsAsync,
  type SchedulableNotificationTriggerInput,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

const CHANNEL_ID = 'reminders';

function listTriggers(
  time: TimeOfDay,
  days?: readonly Day[],
): SchedulableNotificationTriggerInput[] {
  if (days) {
    // iOS rejects a date in the past.
    return listFutureRingTimes(new Date(), time, days).map((date) => ({
      type: SchedulableTriggerInputTypes.DATE,
      channelId: CHANNEL_ID,
      date,
    }));
  }
  // A daily trigger follows the phone's clock, where an interval would drift with daylight saving.
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  return [{ type: SchedulableTriggerInputTypes.DAILY, channelId: CHANNEL_ID, hour, minute }];
}

/** A reminder made of notifications that are scheduled on the device. */
export function createLocalReminder({ id, title, body }: ReminderDefinition): Reminder {
  const identifierPrefix = `${id}:`;

  async function cancel(): Promise<void> {
    const requests = await getAllScheduledNotificationsAsync();
    await Promise.all(
      requests
        .filter(({ identifier }) => identifier.startsWith(identifierPrefix))
        .map(({ identifier }) => cancelScheduledNotificationAsync(identifier)),
    );
  }

  return {
    async requestPermission() {
      // Android 13 shows the permission prompt only once the app has a channel.
      await setNotificationChannelAsync(CHANNEL_ID, {
        name: i18n.t('reminders:title'),
        importance: AndroidImportance.DEFAULT,
      });
      const { granted } = await requestPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },
    async schedule(time, days) {
      await cancel();
      await Promise.all(
        listTriggers(time, days).map((trigger, index) =>
          scheduleNotificationAsync({
            identifier: `${identifierPrefix}${index}`,
            content: { title, body, sound: true },
            trigger,
          }),
        ),
      );
    },
    cancel,
  };
}
