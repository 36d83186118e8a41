import type { Track } from '@stillpond/contract/records/content';
import { getDisplayMinutes } from '@stillpond/contract/rules/listening';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/spacing';
import { useDownloadProgress } from '../../../hooks/practice/useDownloadProgress';
import { useStartPractice } from '../../../hooks/practice/useStartPractice';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';
import { Cover } from '../../art/Cover';
import { Badge } from '../../common/badge/Badge';
import { Touchable } from '../../common/buttons/Touchable';
import { Card } from '../../common/card/Card';
import { IconLabel } from '../../common/text/IconLabel';
import { Text } from '../../common/text/Text';
import { DownloadButton } from './DownloadButton';
import { DownloadLabel } from './DownloadLabel';

interface TrackRowProps {
  track: Track;
  /** Null shows no badge. */
  week: number | null;
  isComingUp: boolean;
}

export const TrackRow = memo(function TrackRow({
  track,
  week,
  isComingUp,
}: TrackRowProps): ReactElement {
  const { t } = useTranslation();
  const startPractice = useStartPractice();
  const isTextLarge = useIsTextLarge();
  const { status } = useDownloadProgress([track]);
  const minutes = getDisplayMinutes(track.durationSec);

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => startPractice({ kind: 'track', trackId: track.id })}
        style={styles.main}
      >
        {!isTextLarge && <Cover cover={track.cover} />}
        <View style={styles.texts}>
          {week !== null && (
            <Badge
              tone={isComingUp ? 'neutral' : 'accent'}
              label={t(isComingUp ? 'comingUpWeek' : 'week', { week })}
            />
          )}
          <Text variant="bodyStrong">{track.title}</Text>
          <View style={styles.details}>
            <IconLabel icon="time" label={t('duration.minutes', { minutes })} />
            <DownloadLabel track={track} />
          </View>
        </View>
      </Touchable>
      {status !== 'downloaded' && <DownloadButton track={track} color="outline" />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingRight: 2 },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    paddingRight: 0,
  },
  texts: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
