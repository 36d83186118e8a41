import { LinearProgress, Typography } from '@mui/material';
import type { ReactElement } from 'react';

interface UploadProgressProps {
  name: string;
  /** From 0 to 1, or null until the upload starts. */
  progress: number | null;
}

export function UploadProgress({ name, progress }: UploadProgressProps): ReactElement {
  return (
    <div>
      <LinearProgress
        aria-label={`Uploading ${name}`}
        variant={progress === 1 ? 'indeterminate' : 'determinate'}
        value={(progress ?? 0) * 100}
        sx={{ my: 0.5 }}
      />
      <Typography variant="caption" color="textSecondary">
        {describeProgress(progress)}
      </Typography>
    </div>
  );
}

function describeProgress(progress: number | null): string {
  if (progress === null) {
    return 'Waiting to start';
  }
  if (progress < 1) {
    return `Uploading: ${Math.floor(progress * 100)}%`;
  }
  return 'Getting it ready for phones. A large file can take a minute or two.';
}
