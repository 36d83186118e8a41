import { expectAccessible } from '../rig/accessibility';
import { test } from '../rig/fixtures';
import { visitLibraryScreens } from './screens';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the library screens pass axe in the ${colorScheme} theme`, async ({
    emptyBackend: server,
    openConsole,
  }) => {
    test.slow();
    const page = await openConsole({ server, colorScheme, reducedMotion: 'reduce' });

    await visitLibraryScreens(page, server, (name) =>
      test.step(name, () => expectAccessible(page)),
    );
  });
}
