import { Button } from '@mui/material';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import { useIsUploading } from '../../api/uploads';

/** Disabled during an upload, because the form would be saved without the file. */
export function SubmitButton({ label }: { label: string }): ReactElement {
  const { isSubmitting } = useFormState();
  const isUploading = useIsUploading();
  return (
    <Button
      type="submit"
      variant="contained"
      loading={isSubmitting}
      disabled={isUploading}
      sx={{ minWidth: 112 }}
    >
      {label}
    </Button>
  );
}
