import { type Draft, overviewRoutes } from '@stillpond/contract/routes/admin/overview';

import { useRouteQuery } from '../../api/routeHooks';
import { WAITING_ITEMS_PER_SOURCE, type WaitingItem, type WaitingSource } from './waitingItems';

const RESOURCE_NOUNS: Record<Draft['resource'], string> = {
  tracks: 'Track',
  readings: 'Reading',
  blog: 'Blog post',
  wisdom: 'Wisdom',
  resources: 'Resource',
  events: 'Event',
  notices: 'Notice',
};

export function useWaitingDrafts(): WaitingSource {
  const query = { limit: WAITING_ITEMS_PER_SOURCE };
  const { data, error, refetch } = useRouteQuery(overviewRoutes.listDrafts, { query });
  return { items: data?.items.map(toWaitingItem), total: data?.total ?? 0, error, refetch };
}

function toWaitingItem({ id, resource, title, updatedAt }: Draft): WaitingItem {
  return {
    kind: 'Draft',
    text: [RESOURCE_NOUNS[resource], title].filter(Boolean).join(': '),
    since: updatedAt,
    path: `/${resource}/${id}`,
    actionLabel: 'Edit',
  };
}
