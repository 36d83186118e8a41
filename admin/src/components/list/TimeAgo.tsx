import { Typography } from '@mui/material';
import type { Instant } from '@stillpond/contract/fields';
import type { ReactElement } from 'react';

import { formatInstant, formatTimeAgo } from '../../utils/format';

export function TimeAgo({ instant }: { instant: Instant }): ReactElement {
  return (
    <Typography variant="caption" color="textSecondary" noWrap title={formatInstant(instant)}>
      {formatTimeAgo(instant)}
    </Typography>
  );
}
