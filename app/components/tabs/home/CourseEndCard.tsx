import { useNavigation } from '@react-navigation/native';
import type { Course } from '@stillpond/contract/records/course';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/spacing';
import { useMoveToWeek } from '../../../hooks/useMoveToWeek';
import { Button } from '../../common/buttons/Button';
import { ButtonRow } from '../../common/buttons/ButtonRow';
import { Card } from '../../common/card/Card';
import { Text } from '../../common/text/Text';

/** Offers to carry on at one's own pace, or to start a new run. */
export function CourseEndCard({ course }: { course: Course }): ReactElement {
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

const styles = StyleSheet.create({
  endCard: { gap: spacing.md },
});
