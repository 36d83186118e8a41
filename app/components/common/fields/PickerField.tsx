import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/spacing';
import { Touchable } from '../buttons/Touchable';
import { Icon, type IconName } from '../icon/Icon';
import { Text } from '../text/Text';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { useFieldStyles } from './useFieldStyles';

interface PickerFieldProps extends FieldFrameProps {
  valueText: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker or a sheet. */
export function PickerField({
  valueText,
  icon = 'chevron-down',
  onPress,
  ...frameProps
}: PickerFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}, ${valueText}`}
        onPress={() => onPress()}
        style={[fieldStyles.box, styles.row, Boolean(frameProps.error) && fieldStyles.invalid]}
      >
        <Text style={styles.value}>{valueText}</Text>
        <Icon name={icon} size={20} color="textMuted" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1 },
});
