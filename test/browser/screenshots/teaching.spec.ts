import { test } from '../rig/fixtures';
import { saveScreenshots } from '../rig/screenshot';
import { visitPublicScreens, visitTeachingScreens } from '../teaching/screens';

test('Overview, groups, staff and settings', async ({ emptyBackend: server, openConsole }) => {
  test.slow();
  const page = await openConsole({ server, viewport: { width: 1280, height: 1000 } });
  await visitTeachingScreens(page, server, (name) =>
    saveScreenshots(page, `console-${name}`, [1280, 768]),
  );
});

test('Login and the join page', async ({ emptyBackend: server, openConsole }) => {
  const page = await openConsole({ server, role: null });
  await visitPublicScreens(page, server, (name) =>
    saveScreenshots(page, `console-${name}`, [1280, 375]),
  );
});
