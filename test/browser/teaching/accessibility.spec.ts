import { expectAccessible } from '../rig/accessibility';
import { test } from '../rig/fixtures';
import { visitPublicScreens, visitTeachingScreens } from './screens';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the teaching, staff and login screens pass axe in the ${colorScheme} theme`, async ({
    emptyBackend: server,
    openConsole,
  }) => {
    test.slow();
    const page = await openConsole({ server, colorScheme, reducedMotion: 'reduce' });
    const checkScreen = (name: string) => test.step(name, () => expectAccessible(page));

    await visitTeachingScreens(page, server, checkScreen);
    await page.getByRole('link', { name: 'Sign out' }).click();
    await page.waitForURL(/#\/login/);
    await visitPublicScreens(page, server, checkScreen);
  });
}
