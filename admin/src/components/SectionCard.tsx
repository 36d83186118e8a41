import { Box, Card, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

interface SectionCardProps {
  title?: string;
  description?: ReactNode;
  actions?: ReactNode;
  children?: ReactNode;
}

export function SectionCard({
  title,
  description,
  actions,
  children,
}: SectionCardProps): ReactElement {
  return (
    <Card component="section" sx={{ minWidth: 0, p: 2.5 }}>
      {title && (
        <Stack
          direction="row"
          spacing={1.5}
          sx={{ flexWrap: 'wrap', alignItems: 'center', mb: children ? 2 : 0 }}
        >
          <Box sx={{ flex: '1 1 240px', minWidth: 0, overflowWrap: 'anywhere' }}>
            <Typography variant="h2">{title}</Typography>
            {description && (
              <Typography variant="caption" component="p" color="textSecondary">
                {description}
              </Typography>
            )}
          </Box>
          {actions}
        </Stack>
      )}
      <Stack spacing={1}>{children}</Stack>
    </Card>
  );
}
