import { z } from 'zod';

import { LIMITS } from './limits';

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;
const SUPPORTED_YEAR = /^(19|2\d)\d\d-/;
/** PostgreSQL refuses long fractions of a second, and offsets that no time zone has. */
const STORABLE_TIME = /:\d\d(\.\d{1,9})?(Z|[+-](0\d|1[0-4]):\d\d)$/;
const INSTANT_MESSAGE = 'Please choose a date and time.';
const REQUIRED_MESSAGE = 'Please fill this in.';

function limitText(schema: z.ZodString, maxLength: number): z.ZodString {
  return schema
    .max(maxLength, `Please use ${maxLength} characters or fewer.`)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'This holds a character we cannot save.');
}

/** Text that is kept exactly as typed and may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return limitText(z.string(), maxLength);
}

/** Text that is trimmed before its length is checked. */
export function createRequiredTextSchema(maxLength: number, minLength = 1): z.ZodString {
  const message = minLength > 1 ? `Please use at least ${minLength} characters.` : REQUIRED_MESSAGE;
  return limitText(z.string(REQUIRED_MESSAGE).trim().min(minLength, message), maxLength);
}

export const idSchema = z.guid();

/** A day in a person's life, as `YYYY-MM-DD`. It has no time zone. */
export type Day = string;
export const daySchema = z.iso
  .date('Please choose a date.')
  .regex(SUPPORTED_YEAR, 'Please check the year.');

/** An ISO 8601 instant. Requests may carry any offset; responses are in UTC. */
export type Instant = string;
export const instantSchema = z.iso
  .datetime({ offset: true, error: INSTANT_MESSAGE, abort: true })
  .regex(STORABLE_TIME, INSTANT_MESSAGE)
  .refine((instant) => SUPPORTED_YEAR.test(new Date(instant).toJSON()), 'Please check the year.');

/** A wall-clock time, as `HH:mm`. */
export type TimeOfDay = string;
export const timeOfDaySchema = z.iso.time({ precision: -1, error: 'Please choose a time.' });

export const weekSchema = z.int().min(1).max(LIMITS.courseWeeks.max);
export const titleSchema = createRequiredTextSchema(LIMITS.titleLength);
export const labelSchema = createRequiredTextSchema(LIMITS.labelLength);
export const descriptionSchema = createTextSchema(LIMITS.descriptionLength);
export const markdownSchema = createTextSchema(LIMITS.markdownLength);

export const emailSchema = z
  .string(REQUIRED_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.html5Email, 'That does not look like an e-mail address.');

export const webUrlSchema = createRequiredTextSchema(LIMITS.urlLength).check(
  z.url({ protocol: /^https?$/, error: 'Please give a web address that starts with https://' }),
);

/** A file name in the media directory. New content always gets a new key. */
export const mediaKeySchema = z.string().regex(/^\w[\w-]{0,99}(\.\w{1,8})?$/);

export const idParamsSchema = z.object({ id: idSchema });
export const emptyResponseSchema = z.object({});

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodOptional<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().optional() });
}
