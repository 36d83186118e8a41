import { z } from 'zod';

import { idSchema, instantSchema } from '../fields';

export const CONTACT_CATEGORIES = ['practice', 'experience', 'information'] as const;
export type ContactCategory = (typeof CONTACT_CATEGORIES)[number];

export const contactMessageSchema = z.object({
  id: idSchema,
  /** Null for a guest's message. */
  userId: idSchema.nullable(),
  category: z.enum(CONTACT_CATEGORIES, 'Please choose practice, experience or information.'),
  body: z.string(),
  createdAt: instantSchema,
  status: z.enum(['open', 'answered', 'closed']),
  reply: z.string().nullable(),
  answeredAt: instantSchema.nullable(),
  /** The facilitator's name, for as long as they have an account. */
  answeredBy: z.string().nullable(),
  replyUnread: z.boolean(),
});
export type ContactMessage = z.infer<typeof contactMessageSchema>;
