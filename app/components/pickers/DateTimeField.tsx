import type { ReactElement } from 'react';

import { useTheme } from '../../contexts/ThemeContext';
import { getServices } from '../../services/appServices';
import type { DateTimeInputProps } from '../../types/device';
import { FieldFrame, type FieldFrameProps } from '../common/fields/FieldFrame';
import { useFieldStyles } from '../common/fields/useFieldStyles';

export type DateTimeFieldProps = FieldFrameProps &
  Omit<DateTimeInputProps, 'colorScheme' | 'fieldStyle'>;

/** The platform's own picker, with the label, hint and error of any other field. */
export function DateTimeField({ hint, error, ...inputProps }: DateTimeFieldProps): ReactElement {
  const { DateTimeInput } = getServices();
  const { isDark } = useTheme();
  const { box, text } = useFieldStyles();

  return (
    <FieldFrame label={inputProps.label} hint={hint} error={error}>
      <DateTimeInput
        {...inputProps}
        colorScheme={isDark ? 'dark' : 'light'}
        fieldStyle={[box, text]}
      />
    </FieldFrame>
  );
}
