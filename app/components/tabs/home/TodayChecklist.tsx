import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/spacing';
import { useContentStore } from '../../../stores/contentStore';
import type { CurrentCourse } from '../../../utils/currentCourse';
import { listPostsSoFar } from '../../../utils/weekPlan';
import { Touchable } from '../../common/buttons/Touchable';
import { Icon } from '../../common/icon/Icon';
import { Text } from '../../common/text/Text';
import { PracticeChecklist } from '../learn/PracticeChecklist';

/** The everyday practices of this week's posts, and the week's worksheet. */
export function TodayChecklist({ current }: { current: CurrentCourse }): ReactElement | null {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const blog = useContentStore((content) => content.blog);
  const { course } = current;
  const { week } = current.position;
  const posts = listPostsSoFar(current, blog).filter(
    (post) => post.week === week && post.practices.length > 0,
  );
  const worksheet = course.plan[week - 1]?.worksheet;

  if (posts.length === 0 && !worksheet) {
    return null;
  }
  return (
    <View>
      {posts.map((post) => (
        <PracticeChecklist key={post.id} post={post} />
      ))}
      {worksheet && (
        <Touchable
          aria-label={t('worksheet.label', { title: worksheet.title })}
          onPress={() =>
            navigation.navigate('NoteEditor', { worksheet: { courseId: course.id, week } })
          }
          style={styles.worksheet}
        >
          <Icon name="reader-outline" size={28} color="outline" />
          <Text style={styles.worksheetTitle}>{worksheet.title}</Text>
          <Text variant="smallStrong" color="accentText">
            {t('worksheet.write')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  worksheet: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  worksheetTitle: { flex: 1 },
});
