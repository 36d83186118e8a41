import { Box, CircularProgress } from '@mui/material';
import type { ReactElement } from 'react';

export function LoadingState(): ReactElement {
  return (
    <Box sx={{ display: 'grid', placeItems: 'center', minHeight: 240 }}>
      <CircularProgress color="secondary" aria-label="Loading" />
    </Box>
  );
}
