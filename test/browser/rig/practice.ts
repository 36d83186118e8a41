import { expect, type Page } from '@playwright/test';

import { openTab } from './phone';

/** The library's shortest meditation, at 180 s. */
export const SHORT_TRACK_TITLE = 'Breathing space';

const MAX_PLAYBACK_RATE = 16;

export function getTrackRow(phone: Page, title = SHORT_TRACK_TITLE) {
  return phone
    .getByRole('button', { name: /\d+ min/ })
    .filter({ has: phone.getByText(title, { exact: true }) });
}

export async function showShortMeditations(phone: Page) {
  await openTab(phone, 'Practice');
  await phone.getByRole('radio', { name: '≤10 min' }).click();
}

export function readAudioPosition(phone: Page) {
  return phone.locator('video').evaluate((element: HTMLVideoElement) => element.currentTime);
}

/** Waits for sound first, because loading a source resets the rate. */
export async function speedUpAudio(phone: Page) {
  await expect.poll(() => readAudioPosition(phone)).toBeGreaterThan(0);
  await phone.locator('video').evaluate((element: HTMLVideoElement, playbackRate) => {
    element.playbackRate = playbackRate;
  }, MAX_PLAYBACK_RATE);
}

/** Plays to the end, leaves the finish screen and opens the history from the Practice tab. */
export async function finishAndOpenHistory(phone: Page) {
  await speedUpAudio(phone);
  await phone.getByRole('button', { name: 'Done' }).click({ timeout: 120_000 });
  await phone.getByRole('tab', { name: 'Timer' }).click();
  await phone.getByRole('button', { name: 'Practice history' }).click();
}
