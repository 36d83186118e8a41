import { Typography } from '@mui/material';
import type { ReactElement } from 'react';

export function LargeCode({ code }: { code: string }): ReactElement {
  return (
    <Typography
      component="code"
      sx={{
        fontSize: '2rem',
        fontWeight: 700,
        letterSpacing: '0.08em',
        lineHeight: 1.3,
        overflowWrap: 'anywhere',
        userSelect: 'all',
      }}
    >
      {code}
    </Typography>
  );
}
