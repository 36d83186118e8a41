import { z } from 'zod';

import { emptyResponseSchema, idSchema } from '../fields';
import { LIMITS } from '../limits';
import { COLLECTION_NAMES } from '../records/synced';
import { defineRoute } from '../route';

/**
 * Each side parses the items one by one, with the schemas of `records/synced`, so that an invalid
 * record never blocks the rest.
 */
const itemsSchema = z.array(z.unknown());

const cursorSchema = z.string().max(LIMITS.labelLength);

const syncRequestSchema = z.object({
  items: itemsSchema.max(
    LIMITS.syncBatchItems,
    `Please send ${LIMITS.syncBatchItems} records or fewer at a time.`,
  ),
  cursor: cursorSchema.nullish(),
  /** The owner of `items`. The server refuses the request if the token is another member's. */
  memberId: idSchema.nullish(),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

const syncResponseSchema = z.object({
  /** A page of what changed since the request's cursor, the uploaded records included. */
  items: itemsSchema,
  cursor: z.string(),
  hasMore: z.boolean(),
  /**
   * The server does not know the request's cursor, as after a restore from a backup. The page
   * starts from the beginning, and the client should upload everything that it has.
   */
  reset: z.boolean(),
  /** The uploaded items that were invalid, by their index in the request. */
  rejected: z.array(z.object({ index: z.int(), message: z.string() })),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;

const collectionParamsSchema = z.object({ collection: z.enum(COLLECTION_NAMES) });

export const syncRoutes = {
  syncCollection: defineRoute({
    method: 'PUT',
    path: '/sync/:collection',
    summary: 'Upload changed personal records, and download those that changed since the cursor',
    access: 'account',
    params: collectionParamsSchema,
    body: syncRequestSchema,
    response: syncResponseSchema,
  }),

  clearCollection: defineRoute({
    method: 'DELETE',
    path: '/sync/:collection',
    summary: "Remove the server's copy of the records up to the cursor. Phones keep theirs",
    access: 'account',
    params: collectionParamsSchema,
    body: z.object({ cursor: cursorSchema }),
    response: emptyResponseSchema,
  }),
};
