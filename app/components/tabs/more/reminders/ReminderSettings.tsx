import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { REMINDER_DEFAULTS } from '../../../../constants/reminders';
import { useCurrentCourse } from '../../../../hooks/useCurrentCourse';
import { useToday } from '../../../../hooks/useToday';
import { areRemindersAvailable } from '../../../../services/reminderService';
import { useContentStore } from '../../../../stores/contentStore';
import { listPostDays, listUnbrokenWeeklyDays } from '../../../../utils/reminderDays';
import { ListRow } from '../../../common/rows/ListRow';
import { RowGroup } from '../../../common/rows/RowGroup';
import { CalendarReminderRow } from './CalendarReminderRow';
import { DailyReminderRow } from './DailyReminderRow';
import { NotificationReminderRow } from './NotificationReminderRow';

export function ReminderSettings({
  onOpenBreathingSpaces,
}: {
  onOpenBreathingSpaces: () => void;
}): ReactElement {
  const { t } = useTranslation('reminders');
  const current = useCurrentCourse();
  const posts = useContentStore((state) => state.blog);
  const postDays = listPostDays(current, posts, REMINDER_DEFAULTS.weeklyPost.time);
  const weeklyDays = listUnbrokenWeeklyDays(postDays, useToday());

  return (
    <RowGroup title={t('title')}>
      <DailyReminderRow id="dailyPractice" icon="alarm" />
      {areRemindersAvailable() ? (
        <NotificationReminderRow
          id="weeklyPost"
          icon="newspaper"
          description={t(
            current?.mode === 'ownPace' ? 'weeklyOwnPaceDescription' : 'weeklyDescription',
          )}
        />
      ) : (
        weeklyDays.length > 0 && (
          <CalendarReminderRow id="weeklyPost" icon="newspaper" weeklyDays={weeklyDays} />
        )
      )}
      <ListRow
        icon="hourglass"
        label={t('breathingSpaces.title')}
        description={t('breathingSpaces.description')}
        onPress={onOpenBreathingSpaces}
      />
    </RowGroup>
  );
}
