import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { waitForLayout } from './layout';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Use of colour, and contrast: the only criteria on which the two themes can differ. */
const WCAG_COLOR_TAGS = ['wcag141', 'wcag143'];

export async function expectAccessible(page: Page, tags = WCAG_22_AA_TAGS) {
  await waitForLayout(page);
  // Sending axe's source costs more than a scan, so each document gets it once.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  const { violations } = await new AxeBuilder({ page, axeSource: isAxeLoaded ? ';' : undefined })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(tags)
    .analyze();
  const failures = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
  );
  expect.soft(failures).toEqual([]);
}

/** Ends in the light theme. */
export async function expectAccessibleInBothThemes(page: Page) {
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectAccessible(page, WCAG_COLOR_TAGS);
  await page.emulateMedia({ colorScheme: 'light' });
  await expectAccessible(page);
}
