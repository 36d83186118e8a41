import { Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

interface PlanSectionProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function PlanSection({ title, description, children }: PlanSectionProps): ReactElement {
  return (
    <Stack spacing={1.5} sx={{ pt: 2.5, borderTop: 1, borderColor: 'divider' }}>
      <div>
        <Typography variant="h3">{title}</Typography>
        <Typography variant="body2" color="textSecondary">
          {description}
        </Typography>
      </div>
      {children}
    </Stack>
  );
}
