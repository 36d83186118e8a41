import { useFormContext, useFormState } from 'react-hook-form';

/** Returns a function that gives a controlled `TextField` the form's validation error at a path. */
export function useErrorProps(): (path: string) => { error?: true; helperText?: string } {
  const form = useFormContext();
  const formState = useFormState();
  return (path) => {
    const message = form.getFieldState(path, formState).error?.message;
    return message ? { error: true, helperText: message } : {};
  };
}
