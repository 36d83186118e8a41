import { BELL_DURATION_SEC } from '@stillpond/contract/audio/bell';

import type { TestServer } from '../../server/rig/testServer';
import { pressButton } from '../rig/controls';
import { expect, test } from '../rig/fixtures';
import { enterScript, getTextbox, stopAfterBeep, uploadFixtures } from './actions';

function listTracks({ db }: TestServer) {
  return db.selectFrom('tracks').selectAll().orderBy('title').execute();
}

test('a refused file does not stop the others of its batch', async ({
  emptyBackend: server,
  openConsole,
}) => {
  const course = await server.factory.createCourse();
  const page = await openConsole({ server });
  await page.goto('/admin/#/tracks/create');

  await uploadFixtures(page, ['tagged.mp3', 'video.mp4', 'index-last.m4a']);
  await expect(page.getByRole('alert')).toContainText('This is a video');
  await expect(getTextbox(page, 'Title')).toHaveCount(2);
  await page.getByRole('checkbox', { name: course.name }).check();
  await pressButton(page, 'Publish');

  await expect
    .poll(() => listTracks(server))
    .toMatchObject([
      { title: 'Evening sit', durationSec: 3 },
      { title: 'Index last', durationSec: 3 },
    ]);
});

test('replacing a synthetic recording asks about its transcript', async ({
  emptyBackend: server,
  openConsole,
}) => {
  const { id } = await server.factory.createTrack({ syntheticVoice: true, script: 'Old words.' });
  const page = await openConsole({ server });
  await page.goto(`/admin/#/tracks/${id}`);

  await uploadFixtures(page, ['tagged.mp3']);
  await pressButton(page, 'No, remove it');
  await pressButton(page, 'Save');

  await expect
    .poll(() => listTracks(server))
    .toMatchObject([{ id, script: '', syntheticVoice: false }]);
});

test('a script is recorded line by line, across a closed tab', async ({
  emptyBackend: server,
  openConsole,
}) => {
  const script = '[bell]\nLet yourself arrive.\n[pause 20]\nGo gently.';
  const course = await server.factory.createCourse();
  const firstTab = await openConsole({ server });
  await firstTab.goto('/admin/#/tracks/record');
  await enterScript(firstTab, script);
  await pressButton(firstTab, 'Record this line');
  await stopAfterBeep(firstTab);
  await expect(firstTab.getByText('1 of 2 lines recorded')).toBeVisible();
  await firstTab.close();

  const page = await firstTab.context().newPage();
  await page.goto('/admin/#/tracks/record');
  await expect(page.getByText('Line 2 of 2')).toBeVisible();
  await pressButton(page, 'Record this line');
  await stopAfterBeep(page);
  await getTextbox(page, 'Title').fill('In my own voice');
  await page.getByRole('checkbox', { name: course.name }).check();
  await pressButton(page, 'Save the track');

  await expect(page.getByRole('heading', { name: 'In my own voice' })).toBeVisible();
  const [track] = await listTracks(server);
  expect(track).toMatchObject({ script, audioKey: expect.stringMatching(/\.m4a$/) });
  await expect
    .poll(() => page.locator('audio').evaluate((audio: HTMLAudioElement) => audio.duration))
    .toBeGreaterThan(BELL_DURATION_SEC + 20);
});
