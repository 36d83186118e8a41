import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import type { ColorRole } from '../../../../constants/colors';
import { spacing } from '../../../../constants/spacing';
import { useTheme } from '../../../../contexts/ThemeContext';
import type { WeekProgress } from '../../../../utils/journal/progress';
import { Icon } from '../../../common/icon/Icon';
import { Text } from '../../../common/text/Text';
import { WeekLabel } from './WeekLabel';

const PLOT_HEIGHT = 140;
const EMPTY_BAR_HEIGHT = 4;
const BAR_GAP = spacing.sm;
const BAR_RADIUS = 8;
/** Keeps a few minutes from filling the whole height. */
const MIN_SCALE_MINUTES = 60;
/** Leaves room for the label of the tallest bar. */
const SCALE_HEADROOM = 1.12;

/** A reviewed week is shown even when it has no minutes. */
function isEmptyWeek({ minutes, review }: WeekProgress): boolean {
  return minutes === 0 && !review;
}

function getBarColor(week: WeekProgress): ColorRole {
  if (isEmptyWeek(week)) {
    return 'hairline';
  }
  return week.status === 'current' || week.status === 'ending' ? 'accent' : 'accentMuted';
}

function renderBarLabel(week: WeekProgress): ReactElement | null {
  if (isEmptyWeek(week)) {
    return null;
  }
  return (
    <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.15} style={styles.barLabel}>
      {week.minutes}
    </Text>
  );
}

interface MinutesChartProps {
  weeks: readonly WeekProgress[];
  /** The chart's values in words, for screen readers. */
  description: string;
}

export function MinutesChart({ weeks, description }: MinutesChartProps): ReactElement {
  const { t } = useTranslation('journal');
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const maxMinutes = Math.max(MIN_SCALE_MINUTES, ...weeks.map(({ minutes }) => minutes));
  const bars = weeks.map((week) => ({
    value: week.minutes,
    frontColor: colors[getBarColor(week)],
    topLabelComponent: () => renderBarLabel(week),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View aria-hidden style={styles.plot}>
        {weeks.every(isEmptyWeek) && (
          <Text variant="small" color="textMuted" align="center" style={styles.emptyText}>
            {t('progress.minutesEmpty')}
          </Text>
        )}
        {width > 0 && (
          <BarChart
            data={bars}
            width={width}
            height={PLOT_HEIGHT}
            maxValue={maxMinutes * SCALE_HEADROOM}
            minHeight={EMPTY_BAR_HEIGHT}
            barWidth={width / weeks.length - BAR_GAP}
            barBorderRadius={BAR_RADIUS}
            spacing={BAR_GAP}
            initialSpacing={0}
            endSpacing={0}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            hideAxesAndRules
            disablePress
            disableScroll
          />
        )}
      </View>
      <View aria-hidden style={styles.axis}>
        {weeks.map(({ runWeek, review }) => (
          <View key={runWeek.week} style={styles.axisCell}>
            <WeekLabel week={runWeek.week} />
            {review && <Icon name="checkmark-circle" size={15} color="done" />}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The library draws 10 points of padding above the plot, and an unused label row below it.
  plot: { height: PLOT_HEIGHT + 10 + spacing.xs, paddingLeft: BAR_GAP / 2, overflow: 'hidden' },
  emptyText: { position: 'absolute', top: PLOT_HEIGHT / 3, width: '100%' },
  barLabel: { marginBottom: spacing.xs },
  axis: { flexDirection: 'row' },
  axisCell: { flex: 1, alignItems: 'center' },
});
