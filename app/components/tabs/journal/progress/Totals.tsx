import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { i18n } from '../../../../configs/i18n';
import { radius } from '../../../../constants/radius';
import { spacing } from '../../../../constants/spacing';
import { createStylesHook } from '../../../../hooks/createStylesHook';
import { formatDuration } from '../../../../utils/durationFormat';
import type { RunProgress } from '../../../../utils/journal/progress';
import { Text } from '../../../common/text/Text';

const MIN_TILE_WIDTH = 80;

interface TotalTileProps {
  value: string;
  spokenValue?: string;
  label: string;
}

/** "6 h 10" fits a tile, where "6 h 10 min" would not. */
function formatCompactDuration(durationSec: number): string {
  const totalMinutes = Math.round(durationSec / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0 || minutes === 0) {
    return formatDuration(durationSec);
  }
  return i18n.t('journal:progress.hoursAndMinutes', {
    hours,
    minutes: String(minutes).padStart(2, '0'),
  });
}

function TotalTile({ value, spokenValue = value, label }: TotalTileProps): ReactElement {
  const styles = useStyles();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;

  return (
    <View
      accessible
      role="group"
      aria-label={`${spokenValue} ${label}`}
      style={[styles.tile, { flexBasis }]}
    >
      <Text variant="title" align="center">
        {value}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {label}
      </Text>
    </View>
  );
}

export function Totals({ progress }: { progress: RunProgress }): ReactElement {
  const { t } = useTranslation('journal');
  const styles = useStyles();
  const { dayCount, totalSec, reviewCount } = progress;

  return (
    <View style={styles.row}>
      <TotalTile value={String(dayCount)} label={t('progress.dayCount', { count: dayCount })} />
      <TotalTile
        value={formatCompactDuration(totalSec)}
        spokenValue={formatDuration(totalSec)}
        label={t('progress.duration')}
      />
      <TotalTile
        value={String(reviewCount)}
        label={t('progress.reviewCount', { count: reviewCount })}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    tile: {
      flexGrow: 1,
      paddingHorizontal: spacing.xs,
      paddingVertical: spacing.md,
      borderRadius: radius.card,
      backgroundColor: colors.sunken,
    },
  }),
);
