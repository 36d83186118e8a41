import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/spacing';
import { ErrorText } from '../text/ErrorText';
import { Text } from '../text/Text';

export interface FieldFrameProps {
  label: string;
  /** Shown under the control while there is no error. */
  hint?: string;
  error?: string;
}

/** Puts a visible label above any control, and its hint or error below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.frame}>
      <Text variant="smallStrong" color="textMuted">
        {label}
      </Text>
      {children}
      <ErrorText message={error} />
      {hint && !error ? (
        <Text variant="small" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
});
