import { Alert } from '@mui/material';
import { type ReactElement, useEffect, useRef } from 'react';
import { useFormState } from 'react-hook-form';

/** Shows and announces why the enclosing `SchemaForm` was not submitted. */
export function SubmitError(): ReactElement | null {
  const alertRef = useRef<HTMLDivElement>(null);
  const { errors, submitCount } = useFormState();

  // react-hook-form focuses only registered inputs, and the fields of a list editor are not.
  useEffect(() => {
    const form = alertRef.current?.closest('form');
    form?.querySelector<HTMLElement>('[aria-invalid="true"]:not([aria-hidden])')?.focus();
  }, [submitCount]);

  if (Object.keys(errors).length === 0) {
    return null;
  }
  return (
    <Alert ref={alertRef} severity="error">
      {errors.root?.submit?.message ?? 'Please look at the marked fields.'}
    </Alert>
  );
}
