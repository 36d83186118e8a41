import { StorageError } from '@stillpond/app/utils/storageError';
import { screen } from '@testing-library/react-native';

import { TRACKS } from '../../fakeServer/fixtures';
import { pressControl } from '../rig/controls';
import { renderPracticeTab } from './helpers';

const { bodyScan, breath } = TRACKS;
const DOWNLOAD_BUTTON = 'Download Body scan, 0.1 MB';

let app: Awaited<ReturnType<typeof renderPracticeTab>>;

const listFileKeys = () => [...app.phone.downloadStore.files.keys()];

/** Transfers stop at 400 of 1,000 bytes: with `error`, or else forever. */
function interruptTransfers(error?: Error) {
  return jest
    .spyOn(app.phone.downloadStore, 'transferFile')
    .mockImplementation(({ onProgress }) => {
      onProgress(400);
      return error ? Promise.reject(error) : new Promise(jest.fn());
    });
}

beforeEach(async () => {
  app = await renderPracticeTab();
});

test('after a cold start with no network, a download has its badge and plays', async () => {
  await pressControl('button', DOWNLOAD_BUTTON);
  await app.setOnline(false);
  await app.restart();
  await pressControl('tab', 'Practice');
  await pressControl('button', 'Downloaded');

  expect(app.phone.audioOutput.source?.uri).toBe(`file:///downloads/${bodyScan.audioKey}`);
});

test('a download shows its progress and can be cancelled', async () => {
  interruptTransfers();
  await pressControl('button', DOWNLOAD_BUTTON);
  expect(screen.getByText('40% of 0.1 MB')).toBeVisible();

  await pressControl('button', 'Cancel the download of Body scan');
  await app.setAppState('active');

  expect(screen.getByRole('button', { name: DOWNLOAD_BUTTON })).toBeVisible();
});

test('when 400 of 1,000 bytes arrive there is no badge, and a retry is offered', async () => {
  const interruption = interruptTransfers(new Error('Connection reset'));
  await pressControl('button', DOWNLOAD_BUTTON);
  expect(screen.queryByText(/^Downloaded$|Low storage/)).toBeNull();

  interruption.mockRestore();
  await pressControl('button', 'Retry the download of Body scan');

  expect(screen.getByText('Downloaded')).toBeVisible();
});

test('a download that fails for lack of space says so', async () => {
  interruptTransfers(new StorageError());
  await pressControl('button', DOWNLOAD_BUTTON);

  expect(screen.getByText(/^Low storage/)).toBeOnTheScreen();
});

test('a download that was asked for offline arrives when the connection returns', async () => {
  await app.setOnline(false);
  await pressControl('button', DOWNLOAD_BUTTON);
  await app.setOnline(true);

  expect(listFileKeys()).toEqual([bodyScan.audioKey]);
});

test('replaced audio is fetched again, and the old file is deleted', async () => {
  await pressControl('button', DOWNLOAD_BUTTON);
  app.server.content.tracks = [{ ...bodyScan, audioKey: 'own-voice.m4a' }, breath];
  await app.restart();

  expect(listFileKeys()).toEqual(['own-voice.m4a']);
});

test('"Download week" includes the tracks that the length filter hides', async () => {
  await pressControl('radio', '≤10 min');
  await pressControl('button', /^Download week/);

  expect(listFileKeys()).toEqual([bodyScan.audioKey, breath.audioKey]);
  expect(screen.getByText('Ready offline')).toBeVisible();
});

test('a download that is removed in the player does not come back', async () => {
  await pressControl('button', DOWNLOAD_BUTTON);
  await pressControl('button', 'Body scan');
  await pressControl('button', 'Remove the download of Body scan');
  await app.restart();

  expect(listFileKeys()).toEqual([]);
});

describe('the downloads screen', () => {
  test('downloads the week only once its switch is turned on', async () => {
    await app.navigate('Downloads');
    expect(listFileKeys()).toEqual([]);

    await pressControl('switch', /Keep my week downloaded/);

    expect(listFileKeys()).toEqual([bodyScan.audioKey, breath.audioKey]);
  });

  test('shows the space used, and frees it', async () => {
    app.phone.downloadStore.files.set(bodyScan.audioKey, 2_400_000).set(breath.audioKey, 900_000);
    await app.restart();
    await app.navigate('Downloads');
    expect(screen.getByText('3.3 MB')).toBeVisible();

    await pressControl('button', 'Remove all downloads');
    await pressControl('button', 'Remove');

    expect(screen.getByText('0 MB')).toBeVisible();
    expect(listFileKeys()).toEqual([]);
  });
});

describe('a track that is not downloaded, offline', () => {
  beforeEach(async () => {
    await pressControl('button', 'Download Resting with the breath, 0.1 MB');
    await app.setOnline(false);
  });

  test.each(['Unguided practice', 'Resting with the breath'])(
    'shows the offline message and offers %s',
    async (title) => {
      await pressControl('button', 'Body scan');
      expect(screen.getByText('Download to listen offline')).toBeVisible();

      await pressControl('button', title);

      expect(app.phone.audioOutput.source?.title).toBe(title);
    },
  );

  test('leaves the active practice playing', async () => {
    await pressControl('button', 'Resting with the breath');
    await pressControl('button', 'Minimise the player');
    await pressControl('button', 'Body scan');

    expect(app.phone.audioOutput).toMatchObject({
      state: 'playing',
      source: { title: 'Resting with the breath' },
    });
  });
});
