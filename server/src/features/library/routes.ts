import type { Server } from '../../platform/server';
import { registerBlogRoutes } from './blog';
import { registerCourseRoutes } from './courses';
import { registerReadingRoutes } from './readings';
import { registerResourceLinkRoutes } from './resourceLinks';
import { registerStarterLibraryRoutes } from './starterLibrary';
import { registerTrackRoutes } from './tracks';
import { registerWisdomRoutes } from './wisdom';

export function registerLibraryRoutes(server: Server): void {
  registerCourseRoutes(server);
  registerTrackRoutes(server);
  registerReadingRoutes(server);
  registerBlogRoutes(server);
  registerWisdomRoutes(server);
  registerResourceLinkRoutes(server);
  registerStarterLibraryRoutes(server);
}
