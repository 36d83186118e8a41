import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/spacing';
import { MAX_HEADER_FONT_SCALE } from '../../../constants/typography';
import { createStylesHook } from '../../../hooks/createStylesHook';
import type { SingleChoiceProps } from '../../../types/choice';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../text/Text';

/** The tabs share the width, and wrap when large text does not fit. */
export function UnderlineTabs<Value>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View role="tablist" aria-label={label} style={styles.list}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text
              variant="bodyStrong"
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              color={isSelected ? 'text' : 'textMuted'}
            >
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
    list: { flexDirection: 'row', flexWrap: 'wrap' },
    tab: {
      flexGrow: 1,
      alignItems: 'center',
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.md,
      borderBottomWidth: 1,
      borderBottomColor: colors.hairline,
    },
    selectedTab: { borderBottomWidth: 2, borderBottomColor: colors.text },
  }),
);
