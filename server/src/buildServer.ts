import { registerAccessRoutes } from './features/access/routes';
import { registerAccountRoutes } from './features/accounts/routes';
import { registerCodeRoutes } from './features/codes/routes';
import { registerCommunityRoutes } from './features/community/routes';
import { registerContactRoutes } from './features/contact/routes';
import { Catalog } from './features/content/catalog';
import { registerContentRoutes } from './features/content/routes';
import { registerGroupRoutes } from './features/groups/routes';
import { registerHealthRoutes } from './features/health/routes';
import { registerLibraryRoutes } from './features/library/routes';
import { registerMediaRoutes } from './features/media/routes';
import { registerOpenApiRoutes } from './features/openApi/routes';
import { registerOverviewRoutes } from './features/overview/routes';
import { registerProviderRoutes } from './features/provider/routes';
import { registerReviewRoutes } from './features/reviews/routes';
import { registerSettingsRoutes } from './features/settings/routes';
import { registerSiteRoutes } from './features/site/routes';
import { registerStaffRoutes } from './features/staff/routes';
import { registerSyncRoutes } from './features/sync/routes';
import { registerUploadRoutes } from './features/uploads/routes';
import { createHttpServer } from './platform/http/createHttpServer';
import { JobRegistry } from './platform/jobs/jobs';
import { registerMailDelivery } from './platform/mail/mailQueue';
import type { Server, ServerDependencies } from './platform/server';

/** Each entry registers one feature's routes and jobs, and may reject to stop the start. */
const FEATURES: ((server: Server, catalog: Catalog) => void | Promise<void>)[] = [
  registerOpenApiRoutes,
  registerHealthRoutes,
  registerSiteRoutes,
  registerProviderRoutes,
  registerAccessRoutes,
  registerContentRoutes,
  registerMediaRoutes,
  registerAccountRoutes,
  registerSyncRoutes,
  registerReviewRoutes,
  registerCommunityRoutes,
  registerContactRoutes,
  registerStaffRoutes,
  registerLibraryRoutes,
  registerUploadRoutes,
  registerGroupRoutes,
  registerCodeRoutes,
  registerOverviewRoutes,
  registerSettingsRoutes,
];

/** Builds the server on a migrated database. It neither listens nor runs jobs. */
export async function buildServer(dependencies: ServerDependencies): Promise<Server> {
  const { db, mailer, media, clock, config, logStream } = dependencies;
  const http = await createHttpServer(config, logStream);
  const server: Server = { db, media, clock, config, http, routes: [], jobs: new JobRegistry() };
  const catalog = new Catalog(server);

  registerMailDelivery(server, mailer);
  for (const registerFeature of FEATURES) {
    await registerFeature(server, catalog);
  }
  return server;
}
