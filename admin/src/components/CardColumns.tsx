import { Box } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

/** A wide and a narrow column of cards, which stack in a narrow window. */
export function CardColumns({ children }: { children: ReactNode }): ReactElement {
  const gridTemplateColumns = { xs: 'minmax(0, 1fr)', lg: 'minmax(0, 10fr) minmax(0, 7fr)' };
  return <Box sx={{ display: 'grid', gridTemplateColumns, gap: 2.25 }}>{children}</Box>;
}
