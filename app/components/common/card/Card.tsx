import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radius } from '../../../constants/radius';
import { spacing } from '../../../constants/spacing';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { Touchable } from '../buttons/Touchable';

interface CardProps {
  tone?: 'outlined' | 'sunken' | 'accent';
  /** Makes the card one button, which must not contain another control. */
  onPress?: () => void;
  /** Replaces the card's text as the button's name. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  tone = 'outlined',
  onPress,
  style,
  children,
  ...touchableProps
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[tone], style];

  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle} {...touchableProps}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    card: { gap: spacing.xs, padding: spacing.lg, borderRadius: radius.card },
    outlined: {
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
      boxShadow: `0 2px 8px ${colors.shadow}`,
    },
    sunken: { backgroundColor: colors.sunken },
    accent: { backgroundColor: colors.accentSoft },
  }),
);
