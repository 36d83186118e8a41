import type { ReactElement } from 'react';

import type { FormSubmission } from '../../hooks/useFormSubmit';
import { Button } from '../common/buttons/Button';
import { ErrorText } from '../common/text/ErrorText';

interface SubmitButtonProps {
  label: string;
  submission: FormSubmission;
  variant?: 'danger';
}

/** A form's main button, below any failure that belongs to no field. */
export function SubmitButton({ submission, ...buttonProps }: SubmitButtonProps): ReactElement {
  return (
    <>
      <ErrorText message={submission.errorMessage} />
      <Button loading={submission.isSubmitting} onPress={submission.submit} {...buttonProps} />
    </>
  );
}
