import { useNavigation } from '@react-navigation/native';
import type { Course } from '@stillpond/contract/records/course';
import { listWeekStartDates } from '@stillpond/contract/rules/courseWeek';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/spacing';
import { useMoveToWeek } from '../../../hooks/useMoveToWeek';
import type { CurrentCourse } from '../../../utils/currentCourse';
import { formatDate } from '../../../utils/dateFormat';
import { Banner } from '../../common/banner/Banner';
import { Button } from '../../common/buttons/Button';
import { ButtonRow } from '../../common/buttons/ButtonRow';
import { Card } from '../../common/card/Card';
import { Text } from '../../common/text/Text';

function CourseEndCard({ course }: { course: Course }): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const moveToWeek = useMoveToWeek(course.id);

  return (
    <Card style={styles.endCard}>
      <Text>{t('after.message')}</Text>
      <ButtonRow>
        <Button
          variant="soft"
          label={t('after.carryOn')}
          onPress={() => moveToWeek(course.weeks)}
        />
        <Button
          variant="neutral"
          label={t('after.retake')}
          onPress={() => navigation.navigate('CoursePicker', { isRetake: true })}
        />
      </ButtonRow>
    </Card>
  );
}

/** Says where the course stands on a day that is not in one of its weeks. */
export function CoursePhaseNote({ current }: { current: CurrentCourse }): ReactElement | null {
  const { t } = useTranslation('home');
  const { course, schedule, position } = current;

  if (!schedule || position.phase === 'during') {
    return null;
  }
  if (position.phase === 'after') {
    return <CourseEndCard course={course} />;
  }
  const week = position.phase === 'before' ? 1 : position.week + 1;
  const date = formatDate(listWeekStartDates(schedule)[week - 1] ?? schedule.startDate, 'long');
  return <Banner icon="calendar" message={t(position.phase, { week, date })} />;
}

const styles = StyleSheet.create({
  endCard: { gap: spacing.md },
});
