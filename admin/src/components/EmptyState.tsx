import { Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

import { Companion } from './Companion';

export interface EmptyStateProps {
  title: string;
  message: ReactNode;
  action?: ReactNode;
}

export function EmptyState({ title, message, action }: EmptyStateProps): ReactElement {
  return (
    <Stack spacing={1} sx={{ alignItems: 'center', px: 2, py: 6, textAlign: 'center' }}>
      <Companion size={96} />
      <Typography variant="h2">{title}</Typography>
      <Typography color="textSecondary" sx={{ maxWidth: 440, mb: 1, textWrap: 'balance' }}>
        {message}
      </Typography>
      {action}
    </Stack>
  );
}
