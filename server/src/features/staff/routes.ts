import { type AuditEntry, auditRoutes } from '@stillpond/contract/routes/admin/audit';
import type { Selectable } from 'kysely';

import { fetchPage } from '../../platform/admin/listing';
import type { DB } from '../../platform/database/schema';
import { registerRoute } from '../../platform/http/registerRoute';
import type { Server } from '../../platform/server';
import { deleteExpiredPasswordLinks } from './passwordLinks';
import { registerSessionRoutes } from './sessionRoutes';
import { registerStaffResource } from './staffResource';

export function registerStaffRoutes(server: Server): void {
  const { db, clock, jobs } = server;

  registerSessionRoutes(server);
  registerStaffResource(server);

  registerRoute(server, auditRoutes.list, ({ query }) => {
    const rows = db.selectFrom('auditEntries').selectAll();
    const searchColumns = ['staffName', 'action', 'noun', 'label'] as const;
    return fetchPage(db, { rows, query, searchColumns }, toAuditEntry);
  });

  jobs.addSweep('staff_password_links', () => deleteExpiredPasswordLinks(db, clock.now()));
}

function toAuditEntry(row: Selectable<DB['auditEntries']>): AuditEntry {
  const { id, staffName, action, noun, label, changedFields } = row;
  const createdAt = row.createdAt.toISOString();
  return { id, createdAt, staffName, action, noun, label, changedFields };
}
