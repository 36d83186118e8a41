import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, spacing } from '../../../constants/spacing';
import { IconButton } from '../buttons/IconButton';
import { BareTextInput, type BareTextInputProps } from './BareTextInput';
import { CharacterCounter } from './CharacterCounter';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { useFieldStyles } from './useFieldStyles';

export interface TextFieldProps extends FieldFrameProps, BareTextInputProps {
  value: string;
  /** Hides the text, and adds a button that reveals it. */
  password?: boolean;
  /** Adds a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
}

export function TextField({
  label,
  hint,
  error,
  password = false,
  characterLimit,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const [isRevealed, setIsRevealed] = useState(false);
  const isInvalid = Boolean(error);

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={styles.control}>
        <BareTextInput
          aria-label={label}
          aria-invalid={isInvalid}
          accessibilityHint={error ?? hint}
          secureTextEntry={password && !isRevealed}
          {...(password && { autoCapitalize: 'none', autoCorrect: false })}
          style={[
            fieldStyles.box,
            isInvalid && fieldStyles.invalid,
            inputProps.multiline && styles.multiline,
            password && styles.password,
            style,
          ]}
          {...inputProps}
        />
        {password && (
          <View style={styles.revealButton}>
            <IconButton
              icon={isRevealed ? 'eye-off' : 'eye'}
              iconSize={22}
              color="textMuted"
              label={t(isRevealed ? 'fields.hidePassword' : 'fields.showPassword')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
      {characterLimit !== undefined && (
        <CharacterCounter length={inputProps.value.length} limit={characterLimit} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: { justifyContent: 'center' },
  multiline: { minHeight: 140, lineHeight: 24, textAlignVertical: 'top' },
  password: { paddingRight: CONTROL_HEIGHT },
  revealButton: { position: 'absolute', right: spacing.xs },
});
