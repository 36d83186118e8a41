import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';
import { PROJECT_DIRECTORY } from '@stillpond/server/paths';
import sharp from 'sharp';

import { createSampleJournal } from '../../fakeServer/sampleJournal';
import { getVisibleText, pressButton } from '../rig/controls';
import { expect, test } from '../rig/fixtures';
import { setSystemFont } from '../rig/fonts';
import { importFile } from '../rig/journal';
import { waitForLayout } from '../rig/layout';
import { openTab } from '../rig/phone';
import { createSampleGroupCode, WEEK_3_TIME } from '../rig/sampleGroup';

const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'docs', 'images', 'app.png');
const MAX_FILE_BYTES = 400_000;
const SCREEN = { width: 750, height: 1624, cornerRadius: 64, margin: 48 };

async function captureScreen(phone: Page, expectedText: string | RegExp) {
  const { width, height, cornerRadius } = SCREEN;
  const mask = `<svg><rect width="${width}" height="${height}" rx="${cornerRadius}"/></svg>`;
  await expect(getVisibleText(phone, expectedText)).toBeVisible();
  await waitForLayout(phone);
  return sharp(await phone.screenshot({ animations: 'disabled' }))
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .toBuffer();
}

async function saveSideBySide(screens: Buffer[]) {
  const { margin } = SCREEN;
  const getLeft = (index: number) => margin + index * (SCREEN.width + margin);
  const size = { width: getLeft(screens.length), height: SCREEN.height + 2 * margin };
  await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
  return sharp({ create: { ...size, channels: 3, background: '#DCEBE8' } })
    .composite(screens.map((input, index) => ({ input, left: getLeft(index), top: margin })))
    .png({ palette: true, dither: 0, effort: 10 })
    .toFile(OUTPUT_PATH);
}

async function importSampleJournal(phone: Page, courseId: string) {
  const journal = createSampleJournal(courseId);
  const notes = journal.notes.map((note) => ({ ...note, conflicts: [] }));
  await openTab(phone, 'Journal');
  await pressButton(phone, 'Export a copy');
  await importFile(phone, JSON.stringify({ ...journal, notes }));
  await expect(phone.getByText('Your journal is imported')).toBeVisible();
  await pressButton(phone, 'Back');
}

test("the README's picture of the app", async ({ backend, openPhone }) => {
  const code = await createSampleGroupCode(backend);
  const phone = await openPhone({ code, time: WEEK_3_TIME, deviceScaleFactor: 2 });
  const devTools = await phone.context().newCDPSession(phone);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 24, bottom: 8 } });
  await phone.reload();
  await setSystemFont(phone);
  await importSampleJournal(phone, backend.course.id);
  const notes = await captureScreen(phone, 'Warm feet, for once');

  await phone.getByRole('tab', { name: 'Progress' }).click();
  await phone.emulateMedia({ colorScheme: 'dark' });
  const progress = await captureScreen(phone, 'Minutes each week');
  await phone.emulateMedia({ colorScheme: 'light' });

  await openTab(phone, 'Home');
  await phone.getByRole('checkbox').first().click();
  await expect(phone.getByRole('checkbox').first()).toBeChecked();
  const home = await captureScreen(phone, 'Day 2 of 7');

  await phone
    .getByRole('button', { name: /^Play / })
    .first()
    .click();
  await expect(phone.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
  await phone.getByRole('slider').click({ position: { x: 130, y: 22 } });
  const player = await captureScreen(phone, 'This feels like too much');

  await pressButton(phone, 'Minimise the player');
  await openTab(phone, 'Practice');
  await pressButton(phone, /^Download week/);
  const practice = await captureScreen(phone, 'Ready offline');

  const { size } = await saveSideBySide([home, practice, player, notes, progress]);
  expect(size).toBeLessThan(MAX_FILE_BYTES);
});
