import type { Page } from '@playwright/test';

import { expect, test } from '../rig/fixtures';
import { openTab, restartApp } from '../rig/phone';
import {
  finishAndOpenHistory,
  getTrackRow,
  readAudioPosition,
  showShortMeditations,
  speedUpAudio,
} from '../rig/practice';

const EXPIRY_POSITION_SEC = 20;

/** The first link serves half of the file, and expires during playback. Later links work. */
async function expireFirstLink(phone: Page) {
  let linkCount = 0;
  await phone.route('**/media/**', async (route) => {
    const request = route.request();
    linkCount += request.method() === 'POST' ? 1 : 0;
    if (request.method() !== 'GET' || linkCount > 1) {
      return route.continue();
    }
    if (request.headers().range !== 'bytes=0-') {
      await expect.poll(() => readAudioPosition(phone)).toBeGreaterThan(EXPIRY_POSITION_SEC);
      return route.fulfill({ status: 401 });
    }
    const lastByte = Math.floor((await (await route.fetch()).body()).length / 2);
    const response = await route.fetch({ headers: { range: `bytes=0-${lastByte}` } });
    return route.fulfill({ response });
  });
}

/** Resolves to the position at which the next source starts to play. */
function waitForReloadPosition(phone: Page) {
  return phone.evaluate(async () => {
    const element = document.querySelector('video')!;
    await new Promise((resolve) => element.addEventListener('loadstart', resolve));
    await new Promise((resolve) => element.addEventListener('playing', resolve));
    return element.currentTime;
  });
}

/** Decodes the audio that is playing, and returns the second at which each sound begins. */
function listOnsetsSec(phone: Page) {
  return phone.locator('video').evaluate(async ({ src }: HTMLVideoElement) => {
    const sampleRate = 24_000;
    const bytes = await (await fetch(src)).arrayBuffer();
    const audio = await new OfflineAudioContext(1, 1, sampleRate).decodeAudioData(bytes);
    const onsetsSec: number[] = [];
    let lastAudibleIndex = -Infinity;
    audio.getChannelData(0).forEach((sample, index) => {
      if (Math.abs(sample) > 0.01) {
        if (index - lastAudibleIndex > sampleRate) {
          onsetsSec.push(Math.round(index / sampleRate));
        }
        lastAudibleIndex = index;
      }
    });
    return onsetsSec;
  });
}

test('a streamed track that plays past 90% is completed in history', async ({ phone }) => {
  await showShortMeditations(phone);
  await getTrackRow(phone).click();

  await finishAndOpenHistory(phone);

  await expect(getTrackRow(phone)).toContainText('3 min · Completed');
});

test('a track that is scrubbed to its end is not completed', async ({ phone }) => {
  await showShortMeditations(phone);
  await getTrackRow(phone).click();
  const slider = phone.getByRole('slider', { name: 'Position' });
  await expect(slider).not.toHaveAttribute('aria-valuenow', '0');

  const { width, height } = (await slider.boundingBox())!;
  await slider.dragTo(slider, { targetPosition: { x: width - 1, y: height / 2 } });

  await expect(phone.getByText('That was under a minute')).toBeVisible();
});

test('a position set by keyboard is where the audio resumes after a restart', async ({ phone }) => {
  await openTab(phone, 'Practice');
  await getTrackRow(phone, 'Long body scan').click();
  const slider = phone.getByRole('slider', { name: 'Position' });
  await expect(slider).not.toHaveAttribute('aria-valuenow', '0');
  await phone.getByRole('button', { name: 'Pause' }).click();
  for (const key of ['Home', ...Array(4).fill('ArrowRight')]) {
    await slider.press(key);
  }
  await expect(slider).toHaveAttribute('aria-valuenow', '60');

  await restartApp(phone);
  await phone.getByRole('button', { name: 'Play', exact: true }).click();

  await expect.poll(() => readAudioPosition(phone)).toBeGreaterThan(60);
});

test('a stream whose link expires resumes in place', async ({ phone }) => {
  await expireFirstLink(phone);
  await showShortMeditations(phone);
  await getTrackRow(phone).click();
  await expect.poll(() => readAudioPosition(phone)).toBeGreaterThan(0);

  const resumedPosition = waitForReloadPosition(phone);
  await speedUpAudio(phone);

  expect(await resumedPosition).toBeGreaterThan(EXPIRY_POSITION_SEC);
});

test('the audio of a ten-minute timer has its closing bell at 600 s, offline', async ({
  phone,
}) => {
  await phone.context().setOffline(true);
  await openTab(phone, 'Practice');
  await phone.getByRole('tab', { name: 'Timer' }).click();
  await phone.getByRole('button', { name: 'Begin' }).click();
  await expect.poll(() => readAudioPosition(phone)).toBeGreaterThan(0);

  expect(await listOnsetsSec(phone)).toEqual([0, 600]);
});
