import { useNavigation } from '@react-navigation/native';
import { getSurveyId } from '@stillpond/contract/rules/recordIds';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRecord } from '../../../hooks/useRecords';
import { useContentStore } from '../../../stores/contentStore';
import { surveyStore } from '../../../stores/recordStores';
import type { CurrentCourse } from '../../../utils/currentCourse';
import { getWeekToReview, listPostsSoFar } from '../../../utils/weekPlan';
import { PracticeChecklist } from '../learn/PracticeChecklist';
import { JournalPromptRow } from './JournalPromptRow';

/** Renders nothing once the week has a review. */
function ReviewRow(runWeek: { courseId: string; run: number; week: number }): ReactElement | null {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { record: review, status } = useRecord(surveyStore, getSurveyId(runWeek));

  return status === 'ready' && !review ? (
    <JournalPromptRow
      icon="leaf-outline"
      title={t('review.title', { week: runWeek.week })}
      actionLabel={t('review.action')}
      onPress={() => navigation.navigate('ReviewForm', runWeek)}
    />
  ) : null;
}

/** The everyday practices of this week's posts, the week's worksheet, and its review when due. */
export function TodayChecklist({ current }: { current: CurrentCourse }): ReactElement | null {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const blog = useContentStore((content) => content.blog);
  const { course, run } = current;
  const { week } = current.position;
  const posts = listPostsSoFar(current, blog).filter(
    (post) => post.week === week && post.practices.length > 0,
  );
  const worksheet = course.plan[week - 1]?.worksheet;
  const reviewWeek = getWeekToReview(current);

  if (posts.length === 0 && !worksheet && reviewWeek === null) {
    return null;
  }
  return (
    <View>
      {posts.map((post) => (
        <PracticeChecklist key={post.id} post={post} />
      ))}
      {worksheet && (
        <JournalPromptRow
          icon="reader-outline"
          title={worksheet.title}
          actionLabel={t('worksheet.action')}
          onPress={() =>
            navigation.navigate('NoteEditor', { worksheet: { courseId: course.id, week } })
          }
        />
      )}
      {reviewWeek !== null && <ReviewRow courseId={course.id} run={run} week={reviewWeek} />}
    </View>
  );
}
