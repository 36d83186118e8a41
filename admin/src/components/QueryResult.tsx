import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { LoadingState } from './LoadingState';
import { RetryState } from './RetryState';

interface QueryResultProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or else its loading or retry state. */
export function QueryResult<Data>({ query, children }: QueryResultProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isError) {
    return <RetryState error={query.error} onRetry={query.refetch} />;
  }
  return <LoadingState />;
}
