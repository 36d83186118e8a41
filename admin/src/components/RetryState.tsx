import { Button } from '@mui/material';
import type { ReactElement } from 'react';

import { getErrorMessage, hasErrorCode } from '../api/ApiError';
import { EmptyState } from './EmptyState';

interface RetryStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function RetryState({ error, onRetry }: RetryStateProps): ReactElement {
  if (hasErrorCode(error, 'not_found')) {
    return <EmptyState title="There is nothing here" message={getErrorMessage(error)} />;
  }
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
