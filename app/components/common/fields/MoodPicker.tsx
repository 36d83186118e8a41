import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type Mood, MOODS } from '../../../constants/moods';
import { radius } from '../../../constants/radius';
import { spacing } from '../../../constants/spacing';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { Companion } from '../../art/Companion';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../text/Text';

const MIN_OPTION_WIDTH = 48;

interface MoodPickerProps {
  /** The group's name for screen readers. */
  label: string;
  value: number | null;
  /** Also called for the selected mood, so that the caller can clear it. */
  onChange: (mood: Mood) => void;
}

export function MoodPicker({ label, value, onChange }: MoodPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const flexBasis = MIN_OPTION_WIDTH * useWindowDimensions().fontScale;

  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {MOODS.map((mood) => (
        <Touchable
          key={mood}
          role="radio"
          aria-label={t('moodOption', { label: t(`moods.${mood}`), mood })}
          aria-checked={mood === value}
          onPress={() => onChange(mood)}
          style={[styles.option, { flexBasis }, mood === value && styles.selected]}
        >
          <Companion size={44} mood={mood} />
          <Text variant="caption" color={mood === value ? 'onInverse' : 'textMuted'} align="center">
            {t(`moods.${mood}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
    option: {
      flexGrow: 1,
      alignItems: 'center',
      paddingVertical: spacing.sm,
      borderRadius: radius.card,
      backgroundColor: colors.sunken,
    },
    selected: { backgroundColor: colors.inverse },
  }),
);
