import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeSyntheticEvent, StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '../../../../constants/spacing';
import { useTheme } from '../../../../contexts/ThemeContext';
import { selectElapsedSec, usePlaybackStore } from '../../../../stores/playback/playbackStore';
import { seekPlayback, SKIP_SEC, skipPlayback } from '../../../../stores/playback/transport';
import { formatClockDuration, formatSpokenDuration } from '../../../../utils/durationFormat';
import { Text } from '../../../common/text/Text';

const KEY_OFFSETS_SEC: Partial<Record<string, number>> = {
  ArrowLeft: -SKIP_SEC,
  ArrowDown: -SKIP_SEC,
  ArrowRight: SKIP_SEC,
  ArrowUp: SKIP_SEC,
  Home: -Infinity,
  End: Infinity,
};

/** Spread onto the view, because React Native's TypeScript types omit its `onKeyDown`. */
const KEYBOARD_PROPS = {
  tabIndex: 0,
  onKeyDown(event: NativeSyntheticEvent<{ key: string }>): void {
    const offsetSec = KEY_OFFSETS_SEC[event.nativeEvent.key];
    if (offsetSec !== undefined) {
      event.preventDefault();
      skipPlayback(offsetSec);
    }
  },
} as const;

export function ScrubBar({ durationSec }: { durationSec: number }): ReactElement {
  const { t } = useTranslation('practice');
  const { colors } = useTheme();
  const elapsedSec = usePlaybackStore(selectElapsedSec);
  /** While the thumb is held, playback must not move it. */
  const [drag, setDrag] = useState<{ startSec: number; currentSec: number } | null>(null);
  const shownSec = drag ? Math.floor(drag.currentSec) : elapsedSec;

  function finishDrag(positionSec: number): void {
    seekPlayback(positionSec);
    setDrag(null);
  }

  return (
    <View style={styles.bar}>
      {/* The native slider speaks a percentage, so this view speaks and takes input for it. */}
      <View
        accessible
        // iOS gives `role="slider"` no adjustable trait.
        accessibilityRole="adjustable"
        aria-label={t('player.position')}
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={shownSec}
        aria-valuetext={t('player.positionValue', {
          elapsed: formatSpokenDuration(shownSec),
          duration: formatSpokenDuration(durationSec),
        })}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          skipPlayback(nativeEvent.actionName === 'increment' ? SKIP_SEC : -SKIP_SEC)
        }
        {...KEYBOARD_PROPS}
      >
        <View aria-hidden>
          <Slider
            tapToSeek
            value={drag?.startSec ?? elapsedSec}
            maximumValue={durationSec}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.accentMuted}
            thumbTintColor={colors.accent}
            onSlidingStart={() => setDrag({ startSec: elapsedSec, currentSec: elapsedSec })}
            onValueChange={(currentSec) => setDrag((held) => held && { ...held, currentSec })}
            onSlidingComplete={finishDrag}
            style={styles.slider}
          />
        </View>
      </View>
      <View aria-hidden style={styles.times}>
        <Text variant="small" color="textMuted" style={styles.time}>
          {formatClockDuration(shownSec)}
        </Text>
        <Text variant="small" color="textMuted" style={styles.time}>
          −{formatClockDuration(durationSec - shownSec)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: -spacing.md },
  slider: { height: MIN_TARGET_SIZE },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    pointerEvents: 'none',
  },
  time: { fontVariant: ['tabular-nums'] },
});
