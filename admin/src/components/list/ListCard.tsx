import { Button, Stack, TableContainer } from '@mui/material';
import { noop } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import {
  FilterLiveForm,
  ListBase,
  Pagination,
  type SortPayload,
  useListContext,
} from 'react-admin';

import { EmptyState, type EmptyStateProps } from '../EmptyState';
import { LoadingState } from '../LoadingState';
import { RetryState } from '../RetryState';
import { SectionCard } from '../SectionCard';

const PAGE_SIZE = 30;
/** `ListContent` shows the error, so react-admin's toast would repeat it. */
const QUERY_OPTIONS = { onError: noop };

export interface ListCardProps {
  /** Defaults to the enclosing `<Resource>`. */
  resource?: string;
  sort: SortPayload;
  /** Query parameters that always apply. */
  filter?: Record<string, unknown>;
  /** `SearchFilter` and `SelectFilter` elements. */
  filters?: ReactNode;
  empty: EmptyStateProps;
  /** Usually a `DataTable`. */
  children: ReactNode;
}

/** A paged list with its filters and its loading, empty and retry states. */
export function ListCard({
  resource,
  sort,
  filter,
  filters,
  empty,
  children,
}: ListCardProps): ReactElement {
  return (
    // Stored filters would hide a record that has just been created, so `storeKey` is off.
    <ListBase
      resource={resource}
      sort={sort}
      filter={filter}
      perPage={PAGE_SIZE}
      storeKey={false}
      queryOptions={QUERY_OPTIONS}
    >
      <SectionCard>
        {filters && <FilterBar>{filters}</FilterBar>}
        <ListContent empty={empty}>{children}</ListContent>
      </SectionCard>
    </ListBase>
  );
}

function useIsFiltered(): boolean {
  return Object.keys(useListContext().filterValues as object).length > 0;
}

function FilterBar({ children }: { children: ReactNode }): ReactElement | null {
  const { total, isPlaceholderData } = useListContext();
  const isFiltered = useIsFiltered();
  if (total === 0 && !isFiltered && !isPlaceholderData) {
    return null;
  }
  return (
    <FilterLiveForm debounce={250}>
      <Stack direction="row" spacing={1.5} role="search" sx={{ flexWrap: 'wrap' }}>
        {children}
      </Stack>
    </FilterLiveForm>
  );
}

function ListContent({ empty, children }: Pick<ListCardProps, 'empty' | 'children'>): ReactElement {
  const list = useListContext();
  const isFiltered = useIsFiltered();

  if (list.error) {
    return <RetryState error={list.error} onRetry={list.refetch} />;
  }
  if (list.total === undefined) {
    return <LoadingState />;
  }
  if (list.total === 0 && !isFiltered) {
    return <EmptyState {...empty} />;
  }
  if (list.total === 0) {
    return (
      <EmptyState
        title="Nothing matches"
        message="Try fewer words, or look at everything again."
        action={
          <Button variant="outlined" onClick={() => list.setFilters({})}>
            Show everything
          </Button>
        }
      />
    );
  }
  return (
    <>
      <TableContainer>{children}</TableContainer>
      {list.total > PAGE_SIZE && <Pagination rowsPerPageOptions={[]} />}
    </>
  );
}
