import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../../constants/spacing';
import { createStylesHook } from '../../../hooks/createStylesHook';
import type { SingleChoiceProps } from '../../../types/choice';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../text/Text';

/** The tabs share the width, and scroll sideways when large text does not fit. */
export function UnderlineTabs<Value>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <ScrollView
      role="tablist"
      aria-label={label}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    >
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
            <Text variant="bodyStrong" color={isSelected ? 'text' : 'textMuted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    list: { flexGrow: 0, flexShrink: 0 },
    content: { flexGrow: 1 },
    tab: {
      flexGrow: 1,
      alignItems: 'center',
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderBottomWidth: 1,
      borderBottomColor: colors.hairline,
    },
    selectedTab: { borderBottomWidth: 2, borderBottomColor: colors.text },
  }),
);
