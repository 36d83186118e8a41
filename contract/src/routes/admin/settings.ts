import type { z } from 'zod';

import { providerSchema } from '../../records/provider';
import { defineRoute } from '../../route';
import { ADMIN_API_PATH } from './list';
import { adminRecordSchema, createPatchSchema } from './resource';

const settingsSchema = adminRecordSchema.extend(providerSchema.shape);
export type ProviderSettings = z.infer<typeof settingsSchema>;

export const settingsRoutes = {
  get: defineRoute({
    method: 'GET',
    path: `${ADMIN_API_PATH}/settings`,
    summary: "Read the provider's settings",
    access: 'owner',
    response: settingsSchema,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: `${ADMIN_API_PATH}/settings`,
    summary: "Change the sent fields of the provider's settings. A stale `version` is refused",
    access: 'owner',
    body: createPatchSchema(providerSchema),
    response: settingsSchema,
  }),
};
