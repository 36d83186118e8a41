import { z } from 'zod';

import {
  createRequiredTextSchema,
  daySchema,
  idParamsSchema,
  idSchema,
  titleSchema,
} from '../../fields';
import { LIMITS } from '../../limits';
import { courseIdsSchema } from '../../records/content';
import { defineRoute } from '../../route';
import { normalizeAccessCode } from '../../rules/accessCode';
import { ADMIN_API_PATH } from './list';
import { adminRecordSchema, defineAdminResource } from './resource';

const { min: minLength, max: maxLength } = LIMITS.accessCodeLength;

/** Only `open` admits new people, and only `revoked` locks out those who have joined. */
const codeStatusSchema = z.enum(['open', 'notYetValid', 'expired', 'full', 'closed', 'revoked']);
export type CodeStatus = z.infer<typeof codeStatusSchema>;

const codeInputShape = {
  /** Null generates a code, or in an update keeps the current one. */
  code: createRequiredTextSchema(maxLength)
    .refine(
      (code) => normalizeAccessCode(code).length >= minLength,
      `Please use at least ${minLength} letters or digits.`,
    )
    .nullable()
    .default(null),
  /** What the code is for. Only staff see it. */
  label: titleSchema.nullable().default(null),
  courseIds: courseIdsSchema,
  groupId: idSchema.nullable().default(null),
  validFrom: daySchema.nullable().default(null),
  validTo: daySchema.nullable().default(null),
  maxUses: z.int32().min(0).nullable().default(null),
  uses: z.int32().min(0).default(0),
  closed: z.boolean().default(false),
  active: z.boolean().default(true),
};

const codeInputSchema = z
  .object(codeInputShape)
  .refine(({ validFrom, validTo }) => !validFrom || !validTo || validFrom <= validTo, {
    path: ['validTo'],
    error: 'The last day is before the first. Please check the dates.',
  });
export type CodeInput = z.infer<typeof codeInputSchema>;

const adminCodeSchema = adminRecordSchema.extend({
  ...codeInputShape,
  code: z.string(),
  status: codeStatusSchema,
  groupName: z.string().nullable(),
  /** The people who would be locked out by revoking the code, or who are. */
  peopleCount: z.int(),
  /** The public page that the invitation's QR code opens. */
  joinUrl: z.string(),
});
export type AdminCode = z.infer<typeof adminCodeSchema>;

export const codeRoutes = {
  ...defineAdminResource({
    name: 'codes',
    noun: 'access code',
    access: 'staff',
    record: adminCodeSchema,
    input: codeInputSchema,
    filters: {
      groupId: idSchema.optional(),
      courseId: idSchema.optional(),
      active: z.stringbool().optional(),
    },
    sortFields: ['createdAt', 'code', 'groupName', 'peopleCount'],
  }),
  replace: defineRoute({
    method: 'POST',
    path: `${ADMIN_API_PATH}/codes/:id/replace`,
    summary: 'Close a code to new people, and return a new one. Nobody is locked out',
    access: 'staff',
    params: idParamsSchema,
    response: adminCodeSchema,
  }),
};
