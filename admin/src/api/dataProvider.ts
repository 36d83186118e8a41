import { ADMIN_API_PATH, type AdminPage } from '@stillpond/contract/routes/admin/list';
import type { DataProvider, GetListParams, Identifier } from 'react-admin';

import { type HttpOptions, sendHttpRequest } from './http';

async function fetchPage<Item>(
  resource: string,
  { pagination, sort, filter }: GetListParams,
): Promise<{ data: Item[]; total: number }> {
  const { items, total } = await sendHttpRequest<AdminPage<Item>>({
    url: `${ADMIN_API_PATH}/${resource}`,
    params: {
      ...(filter as object),
      sort: sort?.field,
      order: sort?.order.toLowerCase(),
      cursor: pagination && (pagination.page - 1) * pagination.perPage,
      limit: pagination?.perPage,
    },
  });
  return { data: items, total };
}

function requestRecord<Item>(
  resource: string,
  id: Identifier,
  options?: HttpOptions,
): Promise<Item> {
  const url = `${ADMIN_API_PATH}/${resource}/${encodeURIComponent(id)}`;
  return sendHttpRequest({ url, ...options });
}

/** Maps react-admin's calls to the routes of `defineAdminResource`. */
export const dataProvider: DataProvider = {
  getList: fetchPage,
  getManyReference: (resource, { target, id, filter, ...params }) =>
    fetchPage(resource, { ...params, filter: { ...(filter as object), [target]: id } }),
  getOne: async (resource, { id }) => ({ data: await requestRecord(resource, id) }),
  getMany: async (resource, { ids }) => ({
    data: await Promise.all(ids.map((id) => requestRecord<never>(resource, id))),
  }),
  create: async (resource, { data }) => ({
    data: await sendHttpRequest({ method: 'POST', url: `${ADMIN_API_PATH}/${resource}`, data }),
  }),
  update: async (resource, { id, data }) => ({
    data: await requestRecord(resource, id as Identifier, { method: 'PATCH', data }),
  }),
  updateMany: async (resource, { ids, data }) => {
    await Promise.all(ids.map((id) => requestRecord(resource, id, { method: 'PATCH', data })));
    return { data: ids };
  },
  delete: async (resource, { id }) => ({
    data: await requestRecord(resource, id, { method: 'DELETE' }),
  }),
  deleteMany: async (resource, { ids }) => {
    await Promise.all(ids.map((id) => requestRecord(resource, id, { method: 'DELETE' })));
    return { data: ids };
  },
};
