import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radius } from '../../../constants/radius';
import { spacing } from '../../../constants/spacing';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../text/Text';

const MIN_OPTION_WIDTH = 48;

interface ScalePickerProps<Value> {
  /** The group's name for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; spokenLabel: string }[];
  value: number | null;
  renderSymbol: (value: Value, isSelected: boolean) => ReactElement;
  /** Also called for the selected value, so that the caller can clear it. */
  onChange: (value: Value) => void;
}

/** A rating scale as a row of equal tiles, each with a symbol above its label. */
export function ScalePicker<Value extends number>({
  label,
  options,
  value,
  renderSymbol,
  onChange,
}: ScalePickerProps<Value>): ReactElement {
  const styles = useStyles();
  const flexBasis = MIN_OPTION_WIDTH * useWindowDimensions().fontScale;

  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.spokenLabel}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, { flexBasis }, isSelected && styles.selected]}
          >
            {renderSymbol(option.value, isSelected)}
            <Text variant="caption" color={isSelected ? 'onInverse' : 'textMuted'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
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
