import type { Day } from '@stillpond/contract/fields';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { REMINDER_DEFAULTS } from '../../../../constants/reminders';
import { addReminderToCalendar } from '../../../../services/reminderService';
import type { ReminderId } from '../../../../types/reminders';
import { formatDate } from '../../../../utils/dateFormat';
import { Button } from '../../../common/buttons/Button';
import type { IconName } from '../../../common/icon/Icon';
import { BottomSheet } from '../../../common/overlays/BottomSheet';
import { ListRow } from '../../../common/rows/ListRow';
import { Text } from '../../../common/text/Text';
import { TimeField } from '../../../pickers/TimeField';

interface CalendarReminderRowProps {
  id: ReminderId;
  icon: IconName;
  /** Without these, the entry repeats every day. */
  weeklyDays?: readonly Day[];
}

/** Offers a repeating calendar entry, in a build that cannot send notifications. */
export function CalendarReminderRow({
  id,
  icon,
  weeklyDays = [],
}: CalendarReminderRowProps): ReactElement {
  const { t } = useTranslation(['reminders', 'more']);
  const [isOpen, setIsOpen] = useState(false);
  const [time, setTime] = useState(REMINDER_DEFAULTS[id].time);
  const label = t(`labels.${id}`);
  const [firstDay] = weeklyDays;

  async function addEntry(): Promise<void> {
    // The sheet closes afterwards, because iOS cannot present the calendar's form over a closing one.
    await addReminderToCalendar(id, time, weeklyDays);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        description={t('calendar.description')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet title={label} visible={isOpen} onClose={() => setIsOpen(false)}>
        <Text color="textMuted">
          {firstDay
            ? t('calendar.weekly', { count: weeklyDays.length, firstDay: formatDate(firstDay) })
            : t('calendar.daily')}
        </Text>
        <TimeField label={t('timeLabel', { label })} value={time} onChange={setTime} />
        <Button label={t('more:calendar.add')} onPress={() => void addEntry()} />
      </BottomSheet>
    </>
  );
}
