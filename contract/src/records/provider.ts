import { z } from 'zod';

import { emailSchema, labelSchema, markdownSchema, titleSchema, webUrlSchema } from '../fields';
import { LIMITS } from '../limits';

/** A number that is copied from a web page or an address book has invisible marks and odd dashes. */
function normalizePhoneNumber(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u200B-\u200F\u202A-\u202E]/g, '')
    .replace(/[\u2010-\u2015]/g, '-');
}

const phoneNumberSchema = z
  .string('Please give a phone number.')
  .overwrite(normalizePhoneNumber)
  .trim()
  .regex(/^(?=.*\d)\+?[\d ()./-]{3,30}$/, 'Please give a phone number in digits.');

const crisisLineSchema = z.object({
  name: titleSchema,
  phone: phoneNumberSchema,
  note: labelSchema.nullable().default(null),
});
export type CrisisLine = z.infer<typeof crisisLineSchema>;

/** The public settings of the organisation that runs this server. */
export const providerSchema = z.object({
  name: titleSchema,
  contactEmail: emailSchema.nullable(),
  contactPhone: phoneNumberSchema.nullable(),
  websiteUrl: webUrlSchema.nullable(),
  appStoreUrl: webUrlSchema.nullable(),
  playStoreUrl: webUrlSchema.nullable(),
  /** Completes the sentence "We usually reply within …". */
  replyTime: labelSchema.overwrite((text) => text.replace(/^(?:within\s+)?(.+?)\.?$/i, '$1')),
  crisisLines: z.array(crisisLineSchema).max(LIMITS.listLength),
  guidelinesMarkdown: markdownSchema,
  privacyMarkdown: markdownSchema,
});
export type Provider = z.infer<typeof providerSchema>;
