import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { radius } from '../../../constants/radius';
import { spacing } from '../../../constants/spacing';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../text/Text';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

interface NumberStepperProps extends FieldFrameProps {
  value: number;
  min: number;
  max: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function NumberStepper({
  value,
  min,
  max,
  formatValue = String,
  onChange,
  ...frameProps
}: NumberStepperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { label } = frameProps;

  function changeValue(newValue: number): void {
    onChange(newValue);
    AccessibilityInfo.announceForAccessibility(formatValue(newValue));
  }

  return (
    <FieldFrame {...frameProps}>
      <View role="group" aria-label={label} style={styles.row}>
        <IconButton
          icon="remove"
          variant="soft"
          label={t('fields.decrease', { label })}
          disabled={value <= min}
          onPress={() => changeValue(value - 1)}
        />
        <Text role="status" variant="bodyStrong" align="center" style={styles.value}>
          {formatValue(value)}
        </Text>
        <IconButton
          icon="add"
          variant="soft"
          label={t('fields.increase', { label })}
          disabled={value >= max}
          onPress={() => changeValue(value + 1)}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: spacing.xs,
      borderWidth: 1,
      borderColor: colors.hairline,
      borderRadius: radius.pill,
    },
    value: { flex: 1, fontVariant: ['tabular-nums'] },
  }),
);
