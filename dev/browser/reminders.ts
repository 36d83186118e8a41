import type { Reminder, ReminderDefinition } from '@stillpond/app/types/reminders';
import { getNextDailyRingTime, listFutureRingTimes } from '@stillpond/app/utils/ringTimes';
import type { Day, TimeOfDay } from '@stillpond/contract/fields';

/** `setTimeout` fires at once when its delay is longer than this. */
const MAX_DELAY_MS = 2 ** 31 - 1;

/** Shared between instances, as a phone's scheduled notifications are. */
const timeoutIds = new Map<string, number>();

/** Shows browser notifications for as long as the tab stays open. */
export function createBrowserReminder({ id, title, body }: ReminderDefinition): Reminder {
  function scheduleNextRing(after: Date, time: TimeOfDay, days?: readonly Day[]): void {
    window.clearTimeout(timeoutIds.get(id));
    const ringTime = days
      ? listFutureRingTimes(after, time, days)[0]
      : getNextDailyRingTime(after, time);
    if (!ringTime || ringTime.getTime() - Date.now() > MAX_DELAY_MS) {
      return;
    }
    const showNotification = (): void => {
      new Notification(title, { body, tag: id });
      scheduleNextRing(ringTime, time, days);
    };
    timeoutIds.set(id, window.setTimeout(showNotification, ringTime.getTime() - Date.now()));
  }

  return {
    async requestPermission() {
      return (await Notification.requestPermission()) === 'granted' ? 'granted' : 'denied';
    },
    schedule(time, days) {
      scheduleNextRing(new Date(), time, days);
      return Promise.resolve();
    },
    cancel() {
      window.clearTimeout(timeoutIds.get(id));
      return Promise.resolve();
    },
  };
}
