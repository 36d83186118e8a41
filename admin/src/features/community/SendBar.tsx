import { Box } from '@mui/material';
import type { ReactElement } from 'react';

import { SubmitButton } from '../../components/form/SubmitButton';
import { SubmitError } from '../../components/form/SubmitError';
import { UnsavedWorkGuard } from '../../components/form/UnsavedWorkGuard';
import { useHasUnsavedChanges } from '../../components/form/useHasUnsavedChanges';

/** The end of a `SchemaForm` that sends text. It asks before unsent text is left behind. */
export function SendBar({ label }: { label: string }): ReactElement {
  return (
    <>
      <SubmitError />
      <Box sx={{ alignSelf: 'end' }}>
        <SubmitButton label={label} />
      </Box>
      {useHasUnsavedChanges() && <UnsavedWorkGuard />}
    </>
  );
}
