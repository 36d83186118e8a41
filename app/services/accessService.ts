import type { RouteInput, RouteResponse } from '@stillpond/contract/route';
import { accessRoutes, type Me } from '@stillpond/contract/routes/access';

import { getServices } from './appServices';

export type AccessGrant = RouteResponse<typeof accessRoutes.validateCode>;

/** With a `memberToken` the member moves to the code. Without one the grant is a guest's. */
export function validateCode(
  body: RouteInput<typeof accessRoutes.validateCode>['body'],
  memberToken: string | null = null,
): Promise<AccessGrant> {
  return getServices().api.request(accessRoutes.validateCode, { body }, { token: memberToken });
}

export function fetchMe(): Promise<Me> {
  return getServices().api.request(accessRoutes.getMe);
}
