import { LIMITS } from '@stillpond/contract/limits';
import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormTextField } from '../../../common/fields/FormTextField';
import type { TextFieldProps } from '../../../common/fields/TextField';

interface JournalTextFieldProps<Values extends FieldValues, Output> extends Pick<
  TextFieldProps,
  'label' | 'hint' | 'placeholder'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  size?: 'short' | 'tall';
}

/** Grows with its text, so that the page scrolls and not the field. */
export function JournalTextField<Values extends FieldValues, Output>({
  size = 'short',
  ...fieldProps
}: JournalTextFieldProps<Values, Output>): ReactElement {
  return (
    <FormTextField
      multiline
      scrollEnabled={false}
      autoComplete="off"
      characterLimit={LIMITS.noteLength}
      style={styles[size]}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  short: { minHeight: 96 },
  tall: { minHeight: 240 },
});
