import { Box, Link, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { Link as RouterLink } from 'react-router';

import type { ReturnState } from '../form/useBackLink';
import { Thumbnail } from './Thumbnail';

interface RecordLinkProps {
  to: string;
  state?: ReturnState;
  /** A second, muted line. */
  detail?: ReactNode;
  imageUrl?: string | null;
  children: ReactNode;
}

/** The main cell of a table row. A row click alone cannot be reached by keyboard. */
export function RecordLink({
  to,
  state,
  detail,
  imageUrl,
  children,
}: RecordLinkProps): ReactElement {
  return (
    <Stack direction="row" spacing={1.5} sx={{ alignItems: 'center' }}>
      {imageUrl && <Thumbnail url={imageUrl} />}
      <Box sx={{ minWidth: 160, overflowWrap: 'anywhere' }}>
        <Link
          component={RouterLink}
          to={to}
          state={state}
          color="textPrimary"
          underline="hover"
          onClick={(event) => event.stopPropagation()}
        >
          {children}
        </Link>
        {detail && (
          <Typography
            variant="caption"
            component="div"
            color="textSecondary"
            sx={{ fontWeight: 400 }}
          >
            {detail}
          </Typography>
        )}
      </Box>
    </Stack>
  );
}
