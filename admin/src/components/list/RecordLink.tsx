import { Box, Link, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { Link as RouterLink } from 'react-router';

interface RecordLinkProps {
  to: string;
  /** A second, muted line. */
  detail?: ReactNode;
  children: ReactNode;
}

/** The main cell of a table row. A row click alone cannot be reached by keyboard. */
export function RecordLink({ to, detail, children }: RecordLinkProps): ReactElement {
  return (
    <Box sx={{ minWidth: 160, overflowWrap: 'anywhere' }}>
      <Link
        component={RouterLink}
        to={to}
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
  );
}
