import { useNavigation } from '@react-navigation/native';
import type { SurveyResponse } from '@stillpond/contract/records/personal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../../constants/spacing';
import { useShareState } from '../../../../hooks/journal/useShareState';
import { useSettingsStore } from '../../../../stores/settingsStore';
import { joinDetails } from '../../../../utils/journal/journalText';
import { describeObstacles, getEaseLabel } from '../../../../utils/journal/reviews';
import { Badge } from '../../../common/badge/Badge';
import { Card } from '../../../common/card/Card';
import { IconLabel } from '../../../common/text/IconLabel';
import { Text } from '../../../common/text/Text';
import { ReviewDraftBadge } from './ReviewDraftBadge';

export function ReviewCard({ review }: { review: SurveyResponse }): ReactElement {
  const { t } = useTranslation(['journal', 'common']);
  const navigation = useNavigation();
  const hideNumbers = useSettingsStore((settings) => settings.hideNumbers);
  const shareState = useShareState(review.id);
  const runWeek = { courseId: review.courseId, run: review.run, week: review.week };
  const days = t('reviews.daysPractised', { count: review.daysPractised });
  const obstacles = describeObstacles(review.obstacles);

  return (
    <Card onPress={() => navigation.navigate('ReviewForm', runWeek)}>
      <View style={styles.badges}>
        <Badge tone="accent" label={t('common:week', { week: review.week })} />
        <ReviewDraftBadge runWeek={runWeek} />
      </View>
      <Text variant="bodyStrong">
        {joinDetails(!hideNumbers && days, getEaseLabel(review.ease))}
      </Text>
      {review.comment !== '' && (
        <Text variant="small" numberOfLines={3}>
          {review.comment}
        </Text>
      )}
      {obstacles !== undefined && (
        <Text variant="small" color="textMuted">
          {obstacles}
        </Text>
      )}
      {shareState !== null && <IconLabel icon="people" label={t(`sharing.states.${shareState}`)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
