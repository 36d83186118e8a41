import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { reportError } from '../services/crashService';
import { ApiError } from '../utils/apiError';
import { getErrorMessage } from '../utils/errorMessage';

export interface FormSubmission {
  submit: () => void;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  errorMessage: string | undefined;
}

/** Validates `form` and runs `action`. The server's refusals appear beside their fields. */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  action: (values: Output) => Promise<void>,
): FormSubmission {
  const { isSubmitting, errors } = form.formState;

  function showError(error: unknown): void {
    reportError(error, 'submitForm');
    const fields = error instanceof ApiError ? error.fields : {};
    const name = Object.keys(fields).find((fieldName) => fieldName in form.getValues());
    if (name === undefined) {
      form.setError('root', { message: getErrorMessage(error) });
    } else {
      form.setError(name as FieldPath<Values>, { message: fields[name] }, { shouldFocus: true });
    }
  }

  function submit(): void {
    if (!isSubmitting) {
      void form.handleSubmit((values) => action(values).catch(showError))();
    }
  }

  return { submit, isSubmitting, errorMessage: errors.root?.message };
}
