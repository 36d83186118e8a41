import { z } from 'zod';

import { instantSchema } from '../../fields';
import { defineAdminList } from './list';

const auditEntrySchema = z.object({
  id: z.int(),
  createdAt: instantSchema,
  staffName: z.string(),
  action: z.string(),
  noun: z.string(),
  label: z.string(),
  changedFields: z.array(z.string()),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditRoutes = {
  list: defineAdminList({
    name: 'audit',
    access: 'staff',
    record: auditEntrySchema,
    filters: {},
    sortFields: ['createdAt'],
  }),
};
