import { Typography } from '@mui/material';
import type { ReactElement } from 'react';

/** What someone typed, with its line breaks. Neither markup nor links are interpreted. */
export function PlainText({ children }: { children: string }): ReactElement {
  return (
    <Typography sx={{ maxWidth: '75ch', whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
      {children}
    </Typography>
  );
}
