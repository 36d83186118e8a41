import { Box, Stack } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

/** A short list inside a card. Each child is a `RecordRow`. */
export function RecordRows({ children }: { children: ReactNode }): ReactElement {
  return (
    <Box component="ul" sx={{ m: 0, p: 0 }}>
      {children}
    </Box>
  );
}

export function RecordRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Stack
      component="li"
      direction="row"
      spacing={1.5}
      sx={{
        alignItems: 'center',
        justifyContent: 'space-between',
        py: 0.875,
        borderTop: 1,
        borderColor: 'divider',
        typography: 'body2',
      }}
    >
      {children}
    </Stack>
  );
}
