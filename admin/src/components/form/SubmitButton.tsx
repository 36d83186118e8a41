import { Button } from '@mui/material';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

export function SubmitButton({ label }: { label: string }): ReactElement {
  const { isSubmitting } = useFormState();
  return (
    <Button type="submit" variant="contained" loading={isSubmitting} sx={{ minWidth: 112 }}>
      {label}
    </Button>
  );
}
