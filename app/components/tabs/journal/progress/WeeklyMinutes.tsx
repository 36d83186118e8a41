import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { i18n } from '../../../../configs/i18n';
import { spacing } from '../../../../constants/spacing';
import { formatDuration } from '../../../../utils/durationFormat';
import type { RunProgress, WeekProgress } from '../../../../utils/journal/progress';
import { TextLink } from '../../../common/buttons/TextLink';
import { Card } from '../../../common/card/Card';
import { IconLabel } from '../../../common/text/IconLabel';
import { SectionHeading } from '../../../common/text/SectionHeading';
import { Text } from '../../../common/text/Text';
import { MinutesChart } from './MinutesChart';

function describeWeek({ runWeek, minutes, loggedDayCount, review }: WeekProgress): string {
  const name = i18n.t('week', { week: runWeek.week });
  if (loggedDayCount === 0 && !review) {
    return `${name}: ${i18n.t('journal:progress.nothingLogged')}`;
  }
  const details = [
    i18n.t('duration.spokenMinutes', { count: minutes }),
    i18n.t('journal:reviews.daysPractised', { count: review?.daysPractised ?? loggedDayCount }),
    ...(review ? [i18n.t('journal:progress.reviewed')] : []),
  ];
  return `${name}: ${details.join(', ')}`;
}

/** The minutes of each week, as a chart or as its text equivalent. */
export function WeeklyMinutes({ progress }: { progress: RunProgress }): ReactElement {
  const { t } = useTranslation('journal');
  const [isListShown, setIsListShown] = useState(false);
  const { weeks, reviewCount, outsideWeeksSec } = progress;
  const descriptions = weeks.map(describeWeek);

  return (
    <View>
      <SectionHeading
        title={t('progress.minutes')}
        trailing={
          <TextLink
            label={t(isListShown ? 'progress.showChart' : 'progress.showList')}
            onPress={() => setIsListShown(!isListShown)}
          />
        }
      />
      <View style={styles.body}>
        {isListShown ? (
          <Card tone="sunken" style={styles.list}>
            {descriptions.map((description) => (
              <Text key={description} variant="small">
                {description}
              </Text>
            ))}
          </Card>
        ) : (
          <MinutesChart
            weeks={weeks}
            description={[t('progress.minutes'), ...descriptions].join('. ')}
          />
        )}
        {!isListShown && reviewCount > 0 && (
          <View aria-hidden style={styles.legend}>
            <IconLabel
              icon="checkmark-circle"
              iconColor="done"
              label={t('progress.reviewedLegend')}
            />
          </View>
        )}
        {outsideWeeksSec > 0 && (
          <Text variant="small" color="textMuted">
            {t('progress.outsideWeeks', { duration: formatDuration(outsideWeeksSec) })}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.xs },
  list: { gap: spacing.sm },
  legend: { alignItems: 'flex-end' },
});
