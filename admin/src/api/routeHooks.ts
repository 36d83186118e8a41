import type { Route, RouteInput, RouteResponse } from '@stillpond/contract/route';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useNotify } from 'react-admin';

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

/** On success it announces `doneMessage` and invalidates every query, so that lists update. */
export function useRouteMutation<R extends Route>(
  route: R,
  doneMessage?: string,
): UseMutationResult<RouteResponse<R>, Error, RouteInput<R>> {
  const notify = useNotify();
  return useMutation({
    mutationFn: (input: RouteInput<R>) => sendRequest(route, input),
    onSuccess: () => {
      if (doneMessage) {
        notify(doneMessage);
      }
      void queryClient.invalidateQueries();
    },
  });
}
