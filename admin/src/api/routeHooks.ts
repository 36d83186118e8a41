import type { Route, RouteInput, RouteResponse } from '@stillpond/contract/route';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { queryClient } from './queryClient';
import { sendRequest } from './sendRequest';

export function useRouteQuery<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options?: Omit<UseQueryOptions<RouteResponse<R>>, 'queryKey' | 'queryFn'>,
): UseQueryResult<RouteResponse<R>> {
  return useQuery({
    queryKey: [route.path, input],
    queryFn: () => sendRequest(route, input),
    ...options,
  });
}

/** On success it invalidates every query, so that lists and counts show the change. */
export function useRouteMutation<R extends Route>(
  route: R,
): UseMutationResult<RouteResponse<R>, Error, RouteInput<R>> {
  return useMutation({
    mutationFn: (input: RouteInput<R>) => sendRequest(route, input),
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}
