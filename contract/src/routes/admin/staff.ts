import { z } from 'zod';

import { emailSchema, emptyResponseSchema, idParamsSchema, titleSchema } from '../../fields';
import { defineRoute } from '../../route';
import { ADMIN_API_PATH } from './list';
import { adminRecordSchema, defineAdminResource } from './resource';
import { staffRoleSchema } from './session';

const staffInputSchema = z.object({
  name: titleSchema,
  email: emailSchema,
  role: staffRoleSchema.default('facilitator'),
});

const staffRecordSchema = adminRecordSchema.extend({
  ...staffInputSchema.shape,
  /** True until the person has chosen a password. */
  invitationPending: z.boolean(),
});
export type StaffRecord = z.infer<typeof staffRecordSchema>;

/** Creating a staff account mails its invitation. */
export const staffRoutes = {
  ...defineAdminResource({
    name: 'staff',
    noun: 'staff account',
    access: 'owner',
    record: staffRecordSchema,
    input: staffInputSchema,
    filters: {},
    sortFields: ['name', 'role'],
  }),
  resendInvitation: defineRoute({
    method: 'POST',
    path: `${ADMIN_API_PATH}/staff/:id/invitation`,
    summary: 'Mail an invitation again',
    access: 'owner',
    params: idParamsSchema,
    response: emptyResponseSchema,
  }),
};
