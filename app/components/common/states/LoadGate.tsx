import type { ReactNode } from 'react';

import { LoadingState } from './LoadingState';
import { RetryState } from './RetryState';

interface LoadGateProps {
  status: 'ready' | 'loading' | 'offline' | 'failed';
  retrying?: boolean;
  onRetry: () => void;
  children: ReactNode;
}

/** Renders `children` when `status` is ready, and the loading, offline or retry state until then. */
export function LoadGate({ status, children, ...retryProps }: LoadGateProps): ReactNode {
  if (status === 'ready') {
    return children;
  }
  return status === 'loading' ? <LoadingState /> : <RetryState reason={status} {...retryProps} />;
}
