import { visitLibraryScreens } from '../library/screens';
import { test } from '../rig/fixtures';
import { saveScreenshots } from '../rig/screenshot';

test('The library, uploads and the recorder', async ({ emptyBackend: server, openConsole }) => {
  test.slow();
  const page = await openConsole({ server, viewport: { width: 1280, height: 1200 } });
  await visitLibraryScreens(page, server, (name) =>
    saveScreenshots(page, `console-${name}`, [1280, 768]),
  );
});
