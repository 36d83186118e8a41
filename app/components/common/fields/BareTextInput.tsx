import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '../../../contexts/ThemeContext';
import { useFieldStyles } from './useFieldStyles';

export interface BareTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A text input whose text, caret and keyboard follow the theme. */
export function BareTextInput({ style, ...inputProps }: BareTextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const fieldStyles = useFieldStyles();

  return (
    <TextInput
      cursorColor={colors.accentText}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textMuted}
      style={[fieldStyles.text, style]}
      {...inputProps}
    />
  );
}
