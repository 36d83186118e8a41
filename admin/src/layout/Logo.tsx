import { Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';

import { Companion } from '../components/Companion';

export function Logo(): ReactElement {
  return (
    <Stack direction="row" spacing={1.5} sx={{ alignItems: 'center', px: 1 }}>
      <Companion size={38} />
      <Typography variant="h2" component="span" sx={{ fontSize: '1.75rem' }}>
        Stillpond
      </Typography>
    </Stack>
  );
}
