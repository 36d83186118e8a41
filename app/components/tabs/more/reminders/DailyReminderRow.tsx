import type { ReactElement } from 'react';

import { areRemindersAvailable } from '../../../../services/reminderService';
import type { ReminderId } from '../../../../types/reminders';
import type { IconName } from '../../../common/icon/Icon';
import { CalendarReminderRow } from './CalendarReminderRow';
import { NotificationReminderRow } from './NotificationReminderRow';

export function DailyReminderRow(props: { id: ReminderId; icon: IconName }): ReactElement {
  return areRemindersAvailable() ? (
    <NotificationReminderRow {...props} />
  ) : (
    <CalendarReminderRow {...props} />
  );
}
