import { Box } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

/** Lays out fields in equal columns, which wrap in a narrow window. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Box
      sx={{
        display: 'grid',
        gridTemplateColumns: 'repeat(auto-fit, minmax(min(200px, 100%), 1fr))',
        alignItems: 'start',
        columnGap: 2,
        rowGap: 1,
      }}
    >
      {children}
    </Box>
  );
}
