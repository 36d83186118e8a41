import path from 'node:path';

import type { Page } from '@playwright/test';
import { PROJECT_DIRECTORY } from '@stillpond/server/paths';

const PHONE_WIDTHS = [320, 375, 430];

/** A list measures itself and then its rows, and each pass takes a frame or two. */
const LAYOUT_FRAME_COUNT = 8;

function waitForLayout(page: Page) {
  return page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index += 1) {
      await new Promise((resolve) => requestAnimationFrame(resolve));
    }
  }, LAYOUT_FRAME_COUNT);
}

/** Saves `page` as screenshots/<name>-<width>-<theme>.png, at each width and in both themes. */
export async function saveScreenshots(page: Page, name: string, widths = PHONE_WIDTHS) {
  const viewport = page.viewportSize()!;
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const width of widths) {
      await page.setViewportSize({ ...viewport, width });
      await waitForLayout(page);
      await page.screenshot({
        path: path.join(PROJECT_DIRECTORY, 'screenshots', `${name}-${width}-${colorScheme}.png`),
        animations: 'disabled',
      });
    }
  }
  await page.setViewportSize(viewport);
}
