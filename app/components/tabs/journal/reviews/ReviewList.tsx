import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../../constants/spacing';
import { useDrafts } from '../../../../hooks/journal/useDrafts';
import { reviewDraftStore } from '../../../../stores/journal/draftStores';
import { syncReviewShares } from '../../../../stores/journal/reviewShareStore';
import { surveyStore } from '../../../../stores/recordStores';
import { findWeekToReview, type WeekProgress } from '../../../../utils/journal/progress';
import { isInRunWeek } from '../../../../utils/journal/runs';
import { EmptyState } from '../../../common/states/EmptyState';
import { Text } from '../../../common/text/Text';
import { ConflictNotice } from '../conflicts/ConflictNotice';
import { ReviewCard } from './ReviewCard';
import { ReviewPrompt } from './ReviewPrompt';

/** Each week so far, newest first, as its review or as an invitation to write one. */
export function ReviewList({ weeks }: { weeks: readonly WeekProgress[] }): ReactElement {
  const { t } = useTranslation('journal');
  const drafts = useDrafts(reviewDraftStore);
  useFocusEffect(syncReviewShares);

  function isListed({ status, review, runWeek }: WeekProgress): boolean {
    const hasDraft = drafts.some(({ values }) => isInRunWeek(values, runWeek));
    return status !== 'unreached' || review !== undefined || hasDraft;
  }

  const listedWeeks = weeks.filter(isListed).reverse();
  const highlightedWeek = findWeekToReview(weeks) ?? listedWeeks[0];

  if (listedWeeks.length === 0) {
    return <EmptyState title={t('reviews.empty')} message={t('reviews.emptyMessage')} />;
  }
  return (
    <View style={styles.list}>
      <Text variant="small" color="textMuted">
        {t('reviews.introduction')}
      </Text>
      <ConflictNotice store={surveyStore} />
      {listedWeeks.map((week) =>
        week.review ? (
          <ReviewCard key={week.runWeek.week} review={week.review} />
        ) : (
          <ReviewPrompt
            key={week.runWeek.week}
            week={week}
            tone={week === highlightedWeek ? 'accent' : 'sunken'}
          />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
