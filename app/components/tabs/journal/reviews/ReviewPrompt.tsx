import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../../constants/spacing';
import { useIsTextLarge } from '../../../../hooks/useIsTextLarge';
import { useSettingsStore } from '../../../../stores/settingsStore';
import type { WeekProgress } from '../../../../utils/journal/progress';
import { Companion } from '../../../art/Companion';
import { Card } from '../../../common/card/Card';
import { Text } from '../../../common/text/Text';
import { ReviewDraftBadge } from './ReviewDraftBadge';

interface ReviewPromptProps {
  week: WeekProgress;
  tone: 'accent' | 'sunken';
}

/** Invites a review of a week that has none. */
export function ReviewPrompt({ week, tone }: ReviewPromptProps): ReactElement {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const hideNumbers = useSettingsStore((settings) => settings.hideNumbers);
  const { runWeek, status, loggedDayCount } = week;

  return (
    <Card
      tone={tone}
      onPress={() => navigation.navigate('ReviewForm', runWeek)}
      style={styles.card}
    >
      {!isTextLarge && <Companion size={44} mood={4} />}
      <View style={styles.texts}>
        <ReviewDraftBadge runWeek={runWeek} />
        <Text variant="bodyStrong">
          {t(status === 'current' ? 'reviews.currentPrompt' : 'reviews.prompt', {
            week: runWeek.week,
          })}
        </Text>
        <Text variant="caption" color="textMuted">
          {hideNumbers || loggedDayCount === 0
            ? t('reviews.promptMessage')
            : t('reviews.loggedDays', { count: loggedDayCount })}
        </Text>
      </View>
      <Text variant="smallStrong" color="accentText" maxFontSizeMultiplier={1.3}>
        {t('reviews.action')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
