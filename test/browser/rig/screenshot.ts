import path from 'node:path';

import type { Page } from '@playwright/test';
import { PROJECT_DIRECTORY } from '@stillpond/server/paths';

import { scaleText, setFontScale, setSystemFont } from './fonts';
import { waitForLayout } from './layout';
import { getAppUrl } from './phone';

const PHONE_WIDTHS = [320, 430];
const CONSOLE_WIDTHS = [768, 1280];
const LARGE_FONT_SCALE = 2;

async function saveScreenshot(page: Page, fileName: string) {
  await waitForLayout(page);
  await page.screenshot({
    path: path.join(PROJECT_DIRECTORY, 'screenshots', `${fileName}.png`),
    animations: 'disabled',
  });
}

/**
 * Saves screenshots/<name>-<width>-<theme>.png for each width and theme, and for a screen of the
 * app also <name>-large-text.png.
 */
export async function saveScreenshots(page: Page, name: string) {
  const viewport = page.viewportSize()!;
  const widths = viewport.width < Math.min(...CONSOLE_WIDTHS) ? PHONE_WIDTHS : CONSOLE_WIDTHS;
  const isApp = page.url().startsWith(getAppUrl());
  await setSystemFont(page);
  for (const width of widths) {
    await page.setViewportSize({ ...viewport, width });
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(page, `${name}-${width}-${colorScheme}`);
    }
  }
  if (isApp) {
    await setFontScale(page, LARGE_FONT_SCALE);
    await page.setViewportSize({ ...viewport, width: 390 });
    await waitForLayout(page);
    const restoreText = await scaleText(page, LARGE_FONT_SCALE);
    await saveScreenshot(page, `${name}-large-text`);
    await restoreText();
    await setFontScale(page, 1);
  }
  await page.setViewportSize(viewport);
}
