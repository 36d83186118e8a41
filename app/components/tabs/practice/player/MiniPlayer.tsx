import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius } from '../../../../constants/radius';
import { spacing } from '../../../../constants/spacing';
import { MAX_HEADER_FONT_SCALE } from '../../../../constants/typography';
import { createStylesHook } from '../../../../hooks/createStylesHook';
import { endPractice } from '../../../../stores/playback/activePractice';
import { selectRemainingSec, usePlaybackStore } from '../../../../stores/playback/playbackStore';
import { formatClockDuration } from '../../../../utils/durationFormat';
import { getPlayableTitle } from '../../../../utils/practice/playable';
import { Companion } from '../../../art/Companion';
import { IconButton } from '../../../common/buttons/IconButton';
import { Touchable } from '../../../common/buttons/Touchable';
import { Text } from '../../../common/text/Text';
import { PlayPauseButton } from './PlayPauseButton';

const TEXT_PROPS = {
  color: 'onInverse',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE,
} as const;

/** Apart from the bar, so that it alone renders each second. */
function TimeLeft(): ReactElement {
  const { t } = useTranslation('practice');
  const time = formatClockDuration(usePlaybackStore(selectRemainingSec));
  const styles = useStyles();

  return (
    <Text variant="small" style={styles.time} {...TEXT_PROPS}>
      {t('player.timeLeft', { time })}
    </Text>
  );
}

export function MiniPlayer(): ReactElement | null {
  const { t } = useTranslation('practice');
  const styles = useStyles();
  const navigation = useNavigation();
  const playable = usePlaybackStore((state) => state.practice?.playable);
  const isPaused = usePlaybackStore((state) => state.status === 'paused');

  if (!playable) {
    return null;
  }
  const title = getPlayableTitle(playable);

  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={t('player.open', { title })}
        onPress={() => navigation.navigate('Player')}
        style={styles.summary}
      >
        <Companion size={34} />
        <View style={styles.texts}>
          <Text variant="smallStrong" {...TEXT_PROPS}>
            {title}
          </Text>
          <TimeLeft />
        </View>
      </Touchable>
      {isPaused && (
        <IconButton
          icon="close"
          iconSize={22}
          color="onInverse"
          label={t('player.end')}
          onPress={() => void endPractice()}
        />
      )}
      <PlayPauseButton />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      marginHorizontal: 10,
      marginBottom: spacing.sm,
      paddingVertical: 6,
      paddingLeft: spacing.md,
      paddingRight: spacing.sm,
      borderRadius: radius.card,
      backgroundColor: colors.inverse,
    },
    summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
    time: { fontVariant: ['tabular-nums'] },
  }),
);
