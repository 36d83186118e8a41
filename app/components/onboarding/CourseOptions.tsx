import type { Course } from '@stillpond/contract/records/course';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/spacing';
import { Card } from '../common/card/Card';
import { RadioRow } from '../common/rows/RadioRow';

interface CourseOptionsProps {
  courses: readonly Course[];
  value: string;
  onChange: (courseId: string) => void;
}

/** Only the selected course shows its description, so that the whole form fits one screen. */
export function CourseOptions({ courses, value, onChange }: CourseOptionsProps): ReactElement {
  const { t } = useTranslation('onboarding');

  return (
    <View role="radiogroup" aria-label={t('picker.course')} style={styles.options}>
      {courses.map(({ id, name, weeks, description }) => (
        <Card key={id} tone={id === value ? 'accent' : 'sunken'} style={styles.option}>
          <RadioRow
            label={t('picker.courseOption', { name, weekCount: weeks })}
            description={id === value ? description : undefined}
            selected={id === value}
            onPress={() => onChange(id)}
          />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  option: { paddingVertical: 0 },
});
