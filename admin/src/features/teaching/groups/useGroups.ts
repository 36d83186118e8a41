import { type AdminGroup, groupRoutes } from '@stillpond/contract/routes/admin/groups';
import type { UseQueryResult } from '@tanstack/react-query';
import { useParams } from 'react-router';

import { useRouteQuery } from '../../../api/routeHooks';
import { useAllRecords } from '../../../api/useAllRecords';
import type { ReturnState } from '../../../components/form/useBackLink';

/** Every group, the earliest first. */
export function useGroups(): UseQueryResult<AdminGroup[]> {
  return useAllRecords('groups', 'startDate');
}

/** The group that the route's `id` parameter names. */
export function useRouteGroup(): UseQueryResult<AdminGroup> {
  const { id = '' } = useParams();
  return useRouteQuery(groupRoutes.get, { params: { id } });
}

export function getGroupPath(groupId: string): string {
  return `/groups/${groupId}/show`;
}

export function getGroupReturnState(groupId: string): ReturnState {
  return { backLink: { to: getGroupPath(groupId), label: 'The group' } };
}
