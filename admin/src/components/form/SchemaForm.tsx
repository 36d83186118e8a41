import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { Form, RecordContextProvider } from 'react-admin';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { ApiError, getErrorMessage } from '../../api/ApiError';

export interface SchemaFormProps<Schema extends z.ZodType<FieldValues, FieldValues>> {
  schema: Schema;
  /** The form resets to these whenever their content changes. */
  defaultValues?: FieldValues;
  /** Receives the parsed values. A rejection is shown in the form, which keeps its values. */
  onSubmit: (values: z.output<Schema>) => Promise<unknown>;
  children: ReactNode;
}

/** A form for react-admin inputs that validates with a contract schema. See also `SubmitError`. */
export function SchemaForm<Schema extends z.ZodType<FieldValues, FieldValues>>({
  schema,
  defaultValues,
  onSubmit,
  children,
}: SchemaFormProps<Schema>): ReactElement {
  /** Resolves to the submission errors, which react-admin sets on the form. */
  async function submitValues(values: FieldValues): Promise<FieldValues | undefined> {
    try {
      await onSubmit(values as z.output<Schema>);
      return undefined;
    } catch (error) {
      const fieldErrors = error instanceof ApiError ? error.fields : {};
      return { ...fieldErrors, root: { submit: getErrorMessage(error) } };
    }
  }

  return (
    // Without this provider, `Form` would merge an enclosing record into its values.
    <RecordContextProvider value={undefined}>
      <Form
        noValidate
        disableInvalidFormNotification
        resolver={zodResolver<FieldValues, unknown, FieldValues>(schema)}
        defaultValues={defaultValues}
        onSubmit={submitValues}
      >
        {children}
      </Form>
    </RecordContextProvider>
  );
}
