import { providerSchema } from '../records/provider';
import { defineRoute } from '../route';

export const providerRoutes = {
  getProvider: defineRoute({
    method: 'GET',
    path: '/provider',
    summary: "Read the provider's public settings, which the help screen needs before any code",
    access: 'open',
    response: providerSchema,
  }),
};
