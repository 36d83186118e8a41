import { Alert } from '@mui/material';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

/** Shows and announces why the enclosing `SchemaForm` was not submitted. */
export function SubmitError(): ReactElement | null {
  const { root, ...fieldErrors } = useFormState().errors;
  const hasFieldErrors = Object.keys(fieldErrors).length > 0;
  const message = hasFieldErrors ? 'Please look at the marked fields.' : root?.submit?.message;
  return message ? <Alert severity="error">{message}</Alert> : null;
}
