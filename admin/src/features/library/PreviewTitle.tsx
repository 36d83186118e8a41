import { Box, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Badge } from '../../components/Badge';

/** The form's `week` and `title`, as the app's reader shows them. */
export function PreviewTitle(): ReactElement {
  const [title, week] = useWatch<
    { title?: string | null; week?: number | null },
    ['title', 'week']
  >({ name: ['title', 'week'] });
  return (
    <Box sx={{ mb: 2 }}>
      {week && <Badge>Week {week}</Badge>}
      <Typography
        variant="h1"
        component="p"
        color={title ? 'textPrimary' : 'textSecondary'}
        sx={{ mt: 1 }}
      >
        {title ?? 'Your title'}
      </Typography>
    </Box>
  );
}
