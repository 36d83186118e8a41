import { sessionRoutes, type StaffIdentity } from '@stillpond/contract/routes/admin/session';

import { checkCredentials } from '../../platform/auth/passwordThrottle';
import { signInStaff, signOutStaff } from '../../platform/auth/staffSessions';
import { getClientAddress } from '../../platform/http/clientAddress';
import { registerRoute } from '../../platform/http/registerRoute';
import type { Server } from '../../platform/server';
import { findStaffByEmail, setStaffPassword, type StaffRow } from './accounts';
import { lockLinkedStaff, requestPasswordLink } from './passwordLinks';

export function registerSessionRoutes(server: Server): void {
  const { db, clock } = server;

  registerRoute(server, sessionRoutes.login, async ({ body, request, reply }) => {
    const credentials = { ...body, clientAddress: getClientAddress(request) };
    const staff = await checkCredentials(server, 'staff', credentials, () =>
      findStaffByEmail(db, body.email),
    );
    await signInStaff(server, reply, staff.id);
    return toIdentity(staff);
  });

  registerRoute(server, sessionRoutes.logout, async ({ reply }) => {
    await signOutStaff(server, reply);
    return {};
  });

  registerRoute(server, sessionRoutes.getIdentity, ({ caller }) => caller);

  registerRoute(server, sessionRoutes.requestPasswordLink, async ({ body, request }) => {
    await requestPasswordLink(server, body.email, getClientAddress(request));
    return {};
  });

  registerRoute(server, sessionRoutes.checkPasswordLink, async ({ body }) => {
    const { email, name, passwordHash } = await lockLinkedStaff(db, body.token, clock.now());
    return { email, name, isInvitation: passwordHash === null };
  });

  registerRoute(server, sessionRoutes.setPassword, async ({ body, reply }) => {
    const staff = await db.transaction().execute(async (transaction) => {
      const linkedStaff = await lockLinkedStaff(transaction, body.token, clock.now());
      await setStaffPassword(transaction, linkedStaff, body.password);
      return linkedStaff;
    });
    await signInStaff(server, reply, staff.id);
    return toIdentity(staff);
  });
}

function toIdentity({ id, email, name, role }: StaffRow): StaffIdentity {
  return { id, email, name, role };
}
