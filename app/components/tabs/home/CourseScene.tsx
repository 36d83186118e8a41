import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/spacing';
import { MAX_HEADER_FONT_SCALE } from '../../../constants/typography';
import type { CurrentCourse } from '../../../utils/currentCourse';
import { CourseMap } from '../../art/CourseMap';
import { Touchable } from '../../common/buttons/Touchable';
import { Icon } from '../../common/icon/Icon';
import { Text } from '../../common/text/Text';

interface CourseSceneProps {
  current: CurrentCourse;
  onPressWeek: (week: number) => void;
}

export function CourseScene({ current, onPressWeek }: CourseSceneProps): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const { course, mode } = current;
  const { week } = current.position;
  const courseLine = t('courseLine', { course: course.name, week, weekCount: course.weeks });

  return (
    <CourseMap
      weekCount={course.weeks}
      currentWeek={week}
      marksUpcoming={mode === 'weekly'}
      onPressWeek={onPressWeek}
    >
      <Touchable
        aria-label={t('changeCourse', { courseLine })}
        onPress={() => navigation.navigate('CoursePicker')}
        style={styles.courseLine}
      >
        <Text
          variant="smallStrong"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.courseLineText}
        >
          {courseLine}
        </Text>
        <Icon name="caret-down" size={12} />
      </Touchable>
      <Text
        variant="title"
        headingLevel={1}
        numberOfLines={3}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.theme}
      >
        {course.plan[week - 1]?.theme ?? t('common:week', { week })}
      </Text>
    </CourseMap>
  );
}

const styles = StyleSheet.create({
  // Overlaps the title, to keep its minimum height, and may run on above the sun.
  courseLine: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginRight: -spacing.xxl,
    paddingVertical: spacing.sm,
  },
  courseLineText: { flexShrink: 1 },
  theme: { marginTop: -spacing.sm },
});
