import { z } from 'zod';

/** The HTTP status of each error code that the API returns. */
export const ERROR_STATUS = {
  invalid_request: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  forbidden: 403,
  code_revoked: 403,
  membership_required: 403,
  suspended: 403,
  not_found: 404,
  already_exists: 409,
  display_name_taken: 409,
  edit_conflict: 409,
  in_use: 409,
  payload_too_large: 413,
  unsupported_media: 415,
  range_not_satisfiable: 416,
  code_not_recognised: 422,
  invalid_challenge: 422,
  invalid_pack: 422,
  weak_password: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorResponseSchema = z.object({
  error: z.object({
    // A plain string, so that an installed app can read codes that a later server adds.
    code: z.string(),
    message: z.string(),
    /** A message for each invalid request field, keyed by its dotted path. */
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
