import type { Page } from '@playwright/test';

import { expectAccessible } from '../rig/accessibility';
import { expect, test } from '../rig/fixtures';
import { openTab } from '../rig/phone';
import { getTrackRow, readAudioPosition, speedUpAudio } from '../rig/practice';
import { saveScreenshots } from '../rig/screenshot';

function pressButton(phone: Page, name: string | RegExp) {
  return phone.getByRole('button', { name, exact: true }).click();
}

async function captureScreen(phone: Page, name: string, heading: string | RegExp) {
  // A trial click waits until the heading has stopped moving.
  await phone.getByRole('heading', { name: heading, exact: true }).click({ trial: true });
  await saveScreenshots(phone, name);
  await expectAccessible(phone);
}

test('the Practice tab and downloads', async ({ phone }) => {
  await openTab(phone, 'Practice');
  await phone.getByRole('tab', { name: 'Talks' }).click();
  await captureScreen(phone, 'practice-talks', 'Presence');

  await phone.getByRole('tab', { name: 'Timer' }).click();
  await captureScreen(phone, 'practice-timer', 'Just you and a bell');

  await pressButton(phone, 'Downloads');
  await captureScreen(phone, 'downloads-empty', 'Nothing downloaded yet');

  await phone.getByRole('switch').click();
  await expect(phone.getByRole('button', { name: 'Remove the download of Long' })).toBeVisible();
  await captureScreen(phone, 'downloads', 'Downloads');

  await pressButton(phone, 'Back');
  await phone.getByRole('tab', { name: 'Meditations' }).click();
  await phone.context().setOffline(true);
  await getTrackRow(phone).click();
  await captureScreen(phone, 'practice-offline', 'Download to listen offline');
});

test('a practice, from the Player to the history', async ({ openPhone }) => {
  const phone = await openPhone({ time: '2027-01-20T10:00:00Z' });
  await openTab(phone, 'Practice');
  await pressButton(phone, /^Download Long body scan/);
  await getTrackRow(phone, 'Short body scan').click();
  await speedUpAudio(phone);
  await expect.poll(() => readAudioPosition(phone)).toBeGreaterThan(110);
  await pressButton(phone, 'This feels like too much');
  await captureScreen(phone, 'player-grounding', 'It is fine to stop');

  await pressButton(phone, 'Close');
  await captureScreen(phone, 'player', 'Short body scan');

  await pressButton(phone, 'Transcript');
  await captureScreen(phone, 'player-transcript', 'Transcript');

  await pressButton(phone, 'Close');
  await pressButton(phone, 'Minimise the player');
  await captureScreen(phone, 'practice', 'This week');

  await pressButton(phone, 'End practice');
  await phone.getByRole('radio', { name: 'Good' }).click();
  await captureScreen(phone, 'practice-finished', /quiet minutes/);

  await pressButton(phone, 'Done');
  await phone.getByRole('tab', { name: 'Timer' }).click();
  await pressButton(phone, 'Practice history');
  await pressButton(phone, 'I practised without the app');
  await phone.getByRole('textbox', { name: 'Minutes' }).fill('25');
  await captureScreen(phone, 'practice-editor', 'Add a practice');

  await pressButton(phone, 'Save');
  await captureScreen(phone, 'practice-history', 'January 2027');
});
