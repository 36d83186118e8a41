import { StyleSheet } from 'react-native';

import { radius } from '../../../constants/radius';
import { CONTROL_HEIGHT, spacing } from '../../../constants/spacing';
import { typography } from '../../../constants/typography';
import { createStylesHook } from '../../../hooks/createStylesHook';

/** The look that text fields and picker fields share. */
export const useFieldStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    box: {
      minHeight: CONTROL_HEIGHT,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radius.button,
      backgroundColor: colors.sunken,
    },
    // A line height would push single-line text off centre on iOS.
    text: { fontSize: typography.body.fontSize, color: colors.text },
    invalid: { borderColor: colors.danger },
  }),
);
