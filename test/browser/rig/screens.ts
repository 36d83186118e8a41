import { expect, type Page, test } from '@playwright/test';

import { expectAccessibleInBothThemes } from './accessibility';
import { saveScreenshots } from './screenshot';

/**
 * Makes what `page` shows an entry of the catalogue in screens/, once `expectedText` is visible.
 * `npm test` runs axe on each entry in both themes, and `npm run screenshots` saves its pictures.
 */
export function checkScreen(page: Page, name: string, expectedText: string | RegExp) {
  return test.step(name, async () => {
    await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
    if (test.info().project.name === 'screenshots') {
      await saveScreenshots(page, name);
    } else {
      await expectAccessibleInBothThemes(page);
    }
  });
}
