import { Card, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

import { Companion } from '../../components/Companion';

interface AuthPageProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** The frame of the pages that are shown without a session. */
export function AuthPage({ title, subtitle, children }: AuthPageProps): ReactElement {
  return (
    <Stack
      component="main"
      sx={{ alignItems: 'center', justifyContent: 'center', minHeight: '100vh', p: 2.5 }}
    >
      <title>{`${title} · Stillpond`}</title>
      <Companion size={96} />
      <Card sx={{ width: '100%', maxWidth: 420, mt: -0.5, p: 4 }}>
        <Typography variant="h1" align="center">
          {title}
        </Typography>
        <Typography align="center" color="textSecondary" sx={{ mt: 0.5, mb: 3 }}>
          {subtitle}
        </Typography>
        {children}
      </Card>
    </Stack>
  );
}
