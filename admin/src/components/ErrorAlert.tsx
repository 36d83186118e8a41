import { Alert } from '@mui/material';
import type { ReactElement } from 'react';

import { getErrorMessage } from '../api/ApiError';

/** Shows and announces a failed action. It renders nothing while `error` is null. */
export function ErrorAlert({ error }: { error: unknown }): ReactElement | null {
  return error ? <Alert severity="error">{getErrorMessage(error)}</Alert> : null;
}
