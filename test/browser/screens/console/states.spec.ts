import { randomUUID } from 'node:crypto';

import { expectAccessible } from '../../rig/accessibility';
import { pressButton } from '../../rig/controls';
import { test } from '../../rig/fixtures';
import { checkScreen } from '../../rig/screens';
import { checkPage, checkRoute } from './checks';

const EMPTY_LIST_TITLES = {
  groups: 'No groups yet',
  codes: 'No codes yet',
  notices: 'No notices yet',
  events: 'Nothing coming up',
  inbox: 'Nothing is waiting',
  reports: 'Nothing to review',
  threads: 'No threads yet',
  courses: 'No courses yet',
  tracks: 'No tracks yet',
  readings: 'No readings yet',
  blog: 'No posts yet',
  wisdom: 'Nothing here yet',
  resources: 'No resources yet',
  audit: 'No changes yet',
};

test('an empty console', async ({ emptyBackend: server, openConsole }) => {
  const page = await openConsole({ server });

  await checkPage(page, 'first-steps', 'written by a language model');
  for (const [resource, title] of Object.entries(EMPTY_LIST_TITLES)) {
    await checkRoute(page, `${resource}-empty`, `/${resource}`, title);
  }
  await checkRoute(page, 'no-matches', '/tracks?filter={"q":"heron"}', 'Nothing matches');
  await checkRoute(page, 'code-new', '/codes/create', 'This needs a course');

  await page.setViewportSize({ width: 768, height: 800 });
  await pressButton(page, 'Menu');
  await expectAccessible(page);
});

test('loading and failures', async ({ emptyBackend: server, openConsole }) => {
  const page = await openConsole({ server, role: 'facilitator' });

  await checkRoute(page, 'owners-only', '/settings', 'Only an owner');
  await checkRoute(page, 'page-missing', '/unknown', 'There is nothing here');
  await checkRoute(page, 'record-missing', `/readings/${randomUUID()}`, 'may have been deleted');

  await page.route('**/admin/api/tracks?*', (route) => route.abort());
  await checkRoute(page, 'list-failed', '/tracks', 'Try again');

  await page.route('**/admin/api/groups?*', (route) => route.abort());
  await page.goto('/admin/');
  await checkPage(page, 'overview-failed', 'Try again');

  await page.route('**/admin/api/blog?*', () => undefined);
  await page.goto('/admin/#/blog');
  await checkScreen(page, 'console-list-loading', 'New post');

  await server.db.deleteFrom('staffSessions').execute();
  await page.goto('/admin/#/wisdom');
  await checkScreen(page, 'console-session-expired', 'Please sign in again');
});
