import { listWeekStartDates } from '@stillpond/contract/rules/courseWeek';
import { addDays, DAYS_PER_WEEK } from '@stillpond/contract/rules/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/spacing';
import { useMoveToWeek } from '../../../hooks/useMoveToWeek';
import { type CurrentCourse, isWeekComingUp } from '../../../utils/currentCourse';
import { formatDate } from '../../../utils/dateFormat';
import { Badge } from '../../common/badge/Badge';
import { Button } from '../../common/buttons/Button';
import { Text } from '../../common/text/Text';

interface WeekHeaderProps {
  current: CurrentCourse;
  week: number;
}

export function WeekHeader({ current, week }: WeekHeaderProps): ReactElement {
  const { t } = useTranslation('home');
  const { course, mode, schedule, position } = current;
  const moveToWeek = useMoveToWeek(course.id);
  const firstDay = schedule && listWeekStartDates(schedule)[week - 1];
  const isCurrentWeek = week === position.week && position.phase === 'during';

  return (
    <>
      <View style={styles.header}>
        {isCurrentWeek && <Badge tone="accent" label={t('week.current')} />}
        {isWeekComingUp(current, week) && <Badge tone="neutral" label={t('week.comingUp')} />}
        <Text variant="title" headingLevel={2}>
          {course.plan[week - 1]?.theme ?? course.name}
        </Text>
        {firstDay && (
          <Text variant="small" color="textMuted">
            {t('week.dates', {
              firstDay: formatDate(firstDay),
              lastDay: formatDate(addDays(firstDay, DAYS_PER_WEEK - 1)),
            })}
          </Text>
        )}
      </View>
      {mode === 'ownPace' && !isCurrentWeek && (
        <Button variant="soft" label={t('week.choose')} onPress={() => moveToWeek(week)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
});
