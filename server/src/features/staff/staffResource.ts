import { staffRoutes } from '@stillpond/contract/routes/admin/staff';
import { sql } from 'kysely';

import { runChange, writeAuditEntry } from '../../platform/admin/auditLog';
import { registerAdminResource } from '../../platform/admin/registerAdminResource';
import { toAdminRecord } from '../../platform/admin/resource';
import type { Database } from '../../platform/database/database';
import { ApiError } from '../../platform/errors';
import { registerRoute } from '../../platform/http/registerRoute';
import type { Server } from '../../platform/server';
import { deletePasswordLinks, findStaffByEmail, type StaffRow } from './accounts';
import { mailPasswordLink } from './passwordLinks';

/** Deleting an account ends its sessions and links through foreign keys. */
export function registerStaffResource(server: Server): void {
  const { config } = server;

  registerAdminResource(server, staffRoutes, {
    table: 'staff',
    noun: 'staff account',
    getLabel: ({ name }) => name,
    selectRows: (db) => db.selectFrom('staff').selectAll(),
    searchColumns: ['name', 'email'],
    toRecord: (row) => ({
      ...toAdminRecord(row),
      name: row.name,
      email: row.email,
      role: row.role,
      invitationPending: row.passwordHash === null,
    }),
    async toColumns(input, { db }, current) {
      if (input.email !== current?.email) {
        await assertEmailIsFree(db, input.email);
      }
      if (current?.role === 'owner' && input.role !== 'owner') {
        await assertAnotherOwnerExists(db, current.id);
      }
      return input;
    },
    async afterSave(staff, { db, now }, previous) {
      if (staff.email === previous?.email) {
        return;
      }
      await deletePasswordLinks(db, staff.id);
      if (staff.invitationPending) {
        await mailPasswordLink({ db, config, now }, staff, 'invitation');
      }
    },
    async beforeDelete(staff, { db }) {
      if (staff.role === 'owner') {
        await assertAnotherOwnerExists(db, staff.id);
      }
    },
  });

  registerRoute(server, staffRoutes.resendInvitation, ({ caller, params }) =>
    runChange(server, caller, async (context) => {
      const staff = await getInvitedStaff(context.db, params.id);
      await mailPasswordLink({ ...context, config }, staff, 'invitation');
      await writeAuditEntry(context, { action: 'resent', noun: 'invitation', label: staff.name });
      return {};
    }),
  );
}

function getInvitedStaff(db: Database, staffId: string): Promise<StaffRow> {
  return db
    .selectFrom('staff')
    .selectAll()
    .where('id', '=', staffId)
    .where('passwordHash', 'is', null)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', 'That invitation has been accepted or withdrawn.'),
    );
}

async function assertEmailIsFree(db: Database, email: string): Promise<void> {
  if (!(await findStaffByEmail(db, email))) {
    return;
  }
  const message = 'Someone on the staff already has this address.';
  throw new ApiError('already_exists', message, { fields: { email: message } });
}

/** An owner who has not accepted their invitation does not count. */
async function assertAnotherOwnerExists(db: Database, staffId: string): Promise<void> {
  // Without the lock, two owners could each demote the other at the same time.
  await sql`select pg_advisory_xact_lock(hashtext('owners'))`.execute(db);
  const otherOwner = await db
    .selectFrom('staff')
    .select('id')
    .where('role', '=', 'owner')
    .where('passwordHash', 'is not', null)
    .where('id', '<>', staffId)
    .executeTakeFirst();
  if (!otherOwner) {
    throw new ApiError(
      'in_use',
      'This is the only owner. Please make someone else an owner first.',
    );
  }
}
