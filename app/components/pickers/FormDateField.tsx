import type { Day } from '@stillpond/contract/fields';
import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { DateField } from './DateField';

interface FormDateFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  maximumDay?: Day;
}

/** A `DateField` whose value and error belong to a react-hook-form form. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormDateFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      {...fieldProps}
    />
  );
}
