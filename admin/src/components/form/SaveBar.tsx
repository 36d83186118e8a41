import { Box, Card, Stack, Typography } from '@mui/material';
import { PUBLISH_NOW } from '@stillpond/contract/routes/admin/publishing';
import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { SubmitButton } from './SubmitButton';
import { SubmitError } from './SubmitError';
import { UnsavedWorkGuard } from './UnsavedWorkGuard';
import { useHasUnsavedChanges } from './useHasUnsavedChanges';

export interface SaveBarProps {
  /** Defaults to "Save", "Save draft" or "Publish", by the form's `publishedAt`. */
  saveLabel?: string;
  secondaryActions?: ReactNode;
}

export function SaveBar({ saveLabel, secondaryActions }: SaveBarProps): ReactElement {
  const hasUnsavedChanges = useHasUnsavedChanges();
  const publishedAt: unknown = useWatch({ name: 'publishedAt' });
  return (
    <Box
      sx={{ position: 'sticky', bottom: 0, zIndex: 'appBar', mt: -1, py: 1, bgcolor: 'role.page' }}
    >
      <Card sx={{ p: 1.5 }}>
        <Stack direction="row" spacing={1.5} sx={{ alignItems: 'center' }}>
          {secondaryActions}
          <Box sx={{ flex: 1 }}>
            <SubmitError />
          </Box>
          <Typography variant="caption" color="textSecondary">
            {hasUnsavedChanges && 'Not saved yet'}
          </Typography>
          <SubmitButton label={saveLabel ?? getSaveLabel(publishedAt)} />
        </Stack>
        {hasUnsavedChanges && <UnsavedWorkGuard />}
      </Card>
    </Box>
  );
}

function getSaveLabel(publishedAt: unknown): string {
  if (publishedAt === PUBLISH_NOW) {
    return 'Publish';
  }
  return publishedAt === null ? 'Save draft' : 'Save';
}
