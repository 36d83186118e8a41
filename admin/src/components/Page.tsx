import ArrowBackRounded from '@mui/icons-material/ArrowBackRounded';
import { Box, Button, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';

export interface BackLink {
  to: string;
  label: string;
}

export interface PageProps {
  title: string;
  subtitle?: ReactNode;
  backLink?: BackLink;
  actions?: ReactNode;
  children?: ReactNode;
}

/** A page's header and document title, above a column of cards. */
export function Page({ title, subtitle, backLink, actions, children }: PageProps): ReactElement {
  return (
    <Stack spacing={2.25}>
      <title>{`${title} · Stillpond`}</title>
      {backLink && (
        <Button
          component={Link}
          to={backLink.to}
          size="small"
          startIcon={<ArrowBackRounded />}
          aria-label={`Back to ${backLink.label}`}
          sx={{ alignSelf: 'start', my: -2.25, ml: -1.5, displayPrint: 'none' }}
        >
          {backLink.label}
        </Button>
      )}
      <Stack
        direction="row"
        spacing={1.5}
        sx={{ flexWrap: 'wrap', alignItems: 'center', displayPrint: 'none' }}
      >
        <Box sx={{ flex: '1 1 360px', minWidth: 0, overflowWrap: 'anywhere' }}>
          <Typography variant="h1">{title}</Typography>
          {subtitle && (
            <Typography variant="caption" component="p" color="textSecondary" sx={{ mt: 0.5 }}>
              {subtitle}
            </Typography>
          )}
        </Box>
        {actions && (
          <Stack direction="row" spacing={1.5} sx={{ flexWrap: 'wrap' }}>
            {actions}
          </Stack>
        )}
      </Stack>
      {children}
    </Stack>
  );
}
