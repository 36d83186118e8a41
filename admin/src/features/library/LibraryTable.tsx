import type { AdminRecord } from '@stillpond/contract/routes/admin/resource';
import type { ReactElement, ReactNode } from 'react';
import { DataTable, type SortPayload } from 'react-admin';

import { TimeAgo } from '../../components/list/TimeAgo';
import { PublishBadge } from '../../components/PublishBadge';

export const RECENTLY_CHANGED_FIRST: SortPayload = { field: 'updatedAt', order: 'DESC' };

/** A table of the `children` columns, followed by those that all published content has. */
export function LibraryTable({ children }: { children: ReactNode }): ReactElement {
  return (
    <DataTable bulkActionButtons={false}>
      {children}
      <DataTable.Col source="publishedAt" label="Status" field={PublishBadge} />
      <DataTable.Col<AdminRecord>
        source="updatedAt"
        label="Changed"
        sortByOrder="DESC"
        render={({ updatedAt }) => <TimeAgo instant={updatedAt} />}
      />
    </DataTable>
  );
}
