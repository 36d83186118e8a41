import { Button } from '@mui/material';
import type { ReactElement } from 'react';

import { getErrorMessage } from '../api/ApiError';
import { EmptyState } from './EmptyState';

interface RetryStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function RetryState({ error, onRetry }: RetryStateProps): ReactElement {
  return (
    <div role="alert">
      <EmptyState
        title="That did not load"
        message={getErrorMessage(error)}
        action={
          <Button variant="contained" onClick={() => void onRetry()}>
            Try again
          </Button>
        }
      />
    </div>
  );
}
