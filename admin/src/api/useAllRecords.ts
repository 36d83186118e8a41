import { MAX_ADMIN_PAGE_SIZE } from '@stillpond/contract/routes/admin/list';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { RaRecord } from 'react-admin';

import { dataProvider } from './dataProvider';

/** Every record of a resource in ascending order of `sortField`, for the choices of an input. */
export function useAllRecords<Item extends RaRecord>(
  resource: string,
  sortField: string,
): UseQueryResult<Item[]> {
  return useQuery({
    queryKey: [resource, 'all', sortField],
    queryFn: () => fetchAllRecords<Item>(resource, sortField),
  });
}

async function fetchAllRecords<Item extends RaRecord>(
  resource: string,
  sortField: string,
): Promise<Item[]> {
  const records: Item[] = [];
  for (let page = 1; ; page++) {
    const { data } = await dataProvider.getList<Item>(resource, {
      pagination: { page, perPage: MAX_ADMIN_PAGE_SIZE },
      sort: { field: sortField, order: 'ASC' },
    });
    records.push(...data);
    if (data.length < MAX_ADMIN_PAGE_SIZE) {
      return records;
    }
  }
}
