import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorRole } from '../../../constants/colors';
import { type TextVariant, typography } from '../../../constants/typography';
import { useTheme } from '../../../contexts/ThemeContext';

/** Above this size a long word no longer fits on one line of a small phone. */
const MAX_SCALED_FONT_SIZE = 56;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'center' | 'right';
  /** Marks the text as a heading for screen readers. */
  headingLevel?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  headingLevel,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();

  return (
    <NativeText
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / typography[variant].fontSize}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
