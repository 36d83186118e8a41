import { Box, Button, Card, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';

import { PondBanner } from '../../components/PondBanner';

interface AuthPageProps {
  title: string;
  subtitle?: string;
  footerLink?: { to: string; label: string };
  children?: ReactNode;
}

/** The frame of the pages that are shown without a session. */
export function AuthPage({ title, subtitle, footerLink, children }: AuthPageProps): ReactElement {
  return (
    <Stack
      component="main"
      spacing={1}
      sx={{ alignItems: 'center', justifyContent: 'center', minHeight: '100vh', p: 2.5 }}
    >
      <title>{`${title} · Stillpond`}</title>
      <Card sx={{ width: '100%', maxWidth: 440, overflow: 'hidden' }}>
        <PondBanner />
        <Stack spacing={3} sx={{ p: 4, pt: 3 }}>
          <Box aria-live="polite" sx={{ textAlign: 'center', overflowWrap: 'anywhere' }}>
            <Typography variant="h1">{title}</Typography>
            <Typography color="textSecondary" sx={{ mt: 0.5 }}>
              {subtitle}
            </Typography>
          </Box>
          {children}
        </Stack>
      </Card>
      {footerLink && (
        <Button component={Link} to={footerLink.to}>
          {footerLink.label}
        </Button>
      )}
    </Stack>
  );
}
