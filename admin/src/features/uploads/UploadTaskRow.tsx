import CloseRounded from '@mui/icons-material/CloseRounded';
import { Alert, Box, IconButton, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';

import { getErrorMessage } from '../../api/ApiError';
import { UploadProgress } from './UploadProgress';
import type { UploadTask } from './useUploadQueue';

interface UploadTaskRowProps {
  task: UploadTask;
  onRemove: () => void;
}

export function UploadTaskRow({ task, onRemove }: UploadTaskRowProps): ReactElement {
  const { name } = task.file;
  const heading = (
    <Typography sx={{ fontWeight: 600, overflowWrap: 'anywhere' }}>{name}</Typography>
  );

  if (task.error) {
    return (
      <Alert severity="error" closeText={`Dismiss the message about ${name}`} onClose={onRemove}>
        {heading}
        {getErrorMessage(task.error)}
      </Alert>
    );
  }
  return (
    <Stack direction="row" spacing={1} sx={{ alignItems: 'center' }}>
      <Box sx={{ flex: 1 }}>
        {heading}
        <UploadProgress name={name} progress={task.progress} />
      </Box>
      <IconButton title={`Cancel uploading ${name}`} onClick={onRemove}>
        <CloseRounded fontSize="small" />
      </IconButton>
    </Stack>
  );
}
