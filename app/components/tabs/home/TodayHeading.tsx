import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMoveToWeek } from '../../../hooks/useMoveToWeek';
import type { CurrentCourse } from '../../../utils/currentCourse';
import { TextLink } from '../../common/buttons/TextLink';
import { SectionHeading } from '../../common/text/SectionHeading';
import { Text } from '../../common/text/Text';

/** The day of the week in weekly mode, and the way onward at one's own pace. */
function WeekProgress({ current }: { current: CurrentCourse }): ReactElement | null {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { course, mode, position } = current;
  const moveToWeek = useMoveToWeek(course.id);

  if (mode === 'ownPace') {
    const nextWeek = position.week + 1;
    return nextWeek <= course.weeks ? (
      <TextLink
        label={t('today.nextWeek', { week: nextWeek })}
        onPress={() => moveToWeek(nextWeek)}
      />
    ) : (
      <TextLink
        label={t('after.retake')}
        onPress={() => navigation.navigate('CoursePicker', { isRetake: true })}
      />
    );
  }
  return position.phase === 'during' ? (
    <Text variant="small" color="textMuted">
      {t('today.day', { day: position.dayOfWeek })}
    </Text>
  ) : null;
}

export function TodayHeading({ current }: { current: CurrentCourse }): ReactElement {
  const { t } = useTranslation('home');
  return <SectionHeading title={t('today.title')} trailing={<WeekProgress current={current} />} />;
}
