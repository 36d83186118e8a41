import { sessionRoutes, type StaffIdentity } from '@stillpond/contract/routes/admin/session';

import { useRouteQuery } from '../../api/routeHooks';

/** The signed-in staff account, or undefined while it loads. It follows a change of name or role. */
export function useStaffIdentity(): StaffIdentity | undefined {
  return useRouteQuery(sessionRoutes.getIdentity, {}).data;
}
