import { z } from 'zod';

import { createRequiredTextSchema, idSchema } from '../fields';
import { LIMITS } from '../limits';
import { courseSchema } from '../records/course';
import { groupSchema } from '../records/group';
import { defineRoute } from '../route';

const memberSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  guidelinesAccepted: z.boolean(),
  suspended: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

const meSchema = z.object({
  /** Null for a guest. */
  member: memberSchema.nullable(),
  codeUsed: z.string(),
  /** The ETag of each content list, and of `provider`. A refresh fetches only what differs. */
  versions: z.record(z.string(), z.string()),
  unreadAnswerCount: z.int(),
});
export type Me = z.infer<typeof meSchema>;

export const accessRoutes = {
  validateCode: defineRoute({
    method: 'POST',
    path: '/codes/validate',
    summary: "Join with an access code. With a member's bearer token, move that member to the code",
    access: 'open',
    body: z.object({
      code: createRequiredTextSchema(LIMITS.labelLength),
      /** A random secret that identifies one installation of the app. */
      installId: createRequiredTextSchema(LIMITS.labelLength),
    }),
    response: z.object({
      token: z.string(),
      courses: z.array(courseSchema),
      group: groupSchema.nullable(),
    }),
  }),
  getMe: defineRoute({
    method: 'GET',
    path: '/me',
    summary: 'Check access, and learn which content has changed',
    access: 'participant',
    response: meSchema,
  }),
};
