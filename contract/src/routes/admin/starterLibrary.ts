import { z } from 'zod';

import { defineRoute } from '../../route';
import { ADMIN_API_PATH } from './list';

/** One line of the import's response. The last line is `done` or `failed`. */
export const importEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('progress'), completedCount: z.int(), totalCount: z.int() }),
  z.object({ type: z.literal('done'), createdCount: z.int() }),
  z.object({ type: z.literal('failed'), message: z.string() }),
]);
export type ImportEvent = z.infer<typeof importEventSchema>;

export const starterLibraryRoutes = {
  get: defineRoute({
    method: 'GET',
    path: `${ADMIN_API_PATH}/starter-library`,
    summary: 'Read the notice that staff must see before they import the starter library',
    access: 'staff',
    response: z.object({ notice: z.string().nullish() }),
  }),
  import: defineRoute({
    method: 'POST',
    path: `${ADMIN_API_PATH}/starter-library/import`,
    summary: 'Import the starter library, streaming its progress as newline-delimited JSON',
    access: 'staff',
  }),
};
