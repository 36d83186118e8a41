import { StorageError } from '@stillpond/app/utils/storageError';
import { screen } from '@testing-library/react-native';

import { TRACKS } from '../../fakeServer/fixtures';
import { pressControl, renderPracticeTab } from './helpers';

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
  await pressControl(DOWNLOAD_BUTTON);
  await app.setOnline(false);
  await app.restart();
  await pressControl('Practice', 'tab');
  await pressControl('Downloaded');

  expect(app.phone.audioOutput.source?.uri).toBe(`file:///downloads/${bodyScan.audioKey}`);
});

test('a download shows its progress and can be cancelled', async () => {
  interruptTransfers();
  await pressControl(DOWNLOAD_BUTTON);
  expect(screen.getByText('40% of 0.1 MB')).toBeVisible();

  await pressControl('Cancel the download of Body scan');
  await app.setAppState('active');

  expect(screen.getByRole('button', { name: DOWNLOAD_BUTTON })).toBeVisible();
});

test('when 400 of 1,000 bytes arrive there is no badge, and a retry is offered', async () => {
  const interruption = interruptTransfers(new Error('Connection reset'));
  await pressControl(DOWNLOAD_BUTTON);
  expect(screen.queryByText(/^Downloaded$|Low storage/)).toBeNull();

  interruption.mockRestore();
  await pressControl('Retry the download of Body scan');

  expect(screen.getByText('Downloaded')).toBeVisible();
});

test('a download that fails for lack of space says so', async () => {
  interruptTransfers(new StorageError());
  await pressControl(DOWNLOAD_BUTTON);

  expect(screen.getByText(/^Low storage/)).toBeOnTheScreen();
});

test('a download that was asked for offline arrives when the connection returns', async () => {
  await app.setOnline(false);
  await pressControl(DOWNLOAD_BUTTON);
  await app.setOnline(true);

  expect(listFileKeys()).toEqual([bodyScan.audioKey]);
});

test('replaced audio is fetched again, and the old file is deleted', async () => {
  await pressControl(DOWNLOAD_BUTTON);
  app.server.content.tracks = [{ ...bodyScan, audioKey: 'own-voice.m4a' }, breath];
  await app.restart();

  expect(listFileKeys()).toEqual(['own-voice.m4a']);
});

test('"Download week" includes the tracks that the length filter hides', async () => {
  await pressControl('≤10 min', 'radio');
  await pressControl(/^Download week/);

  expect(listFileKeys()).toEqual([bodyScan.audioKey, breath.audioKey]);
  expect(screen.getByText('Ready offline')).toBeVisible();
});

test('a download that is removed in the player does not come back', async () => {
  await pressControl(DOWNLOAD_BUTTON);
  await pressControl('Body scan');
  await pressControl('Remove the download of Body scan');
  await app.restart();

  expect(listFileKeys()).toEqual([]);
});

describe('the downloads screen', () => {
  test('downloads the week only once its switch is turned on', async () => {
    await app.navigate('Downloads');
    expect(listFileKeys()).toEqual([]);

    await pressControl(/Keep my week downloaded/, 'switch');

    expect(listFileKeys()).toEqual([bodyScan.audioKey, breath.audioKey]);
  });

  test('shows the space used, and frees it', async () => {
    app.phone.downloadStore.files.set(bodyScan.audioKey, 2_400_000).set(breath.audioKey, 900_000);
    await app.restart();
    await app.navigate('Downloads');
    expect(screen.getByText('3.3 MB')).toBeVisible();

    await pressControl('Remove all downloads');
    await pressControl('Remove');

    expect(screen.getByText('0 MB')).toBeVisible();
    expect(listFileKeys()).toEqual([]);
  });
});

describe('a track that is not downloaded, offline', () => {
  beforeEach(async () => {
    await pressControl('Download Resting with the breath, 0.1 MB');
    await app.setOnline(false);
  });

  test.each(['Unguided practice', 'Resting with the breath'])(
    'shows the offline message and offers %s',
    async (title) => {
      await pressControl('Body scan');
      expect(screen.getByText('Download to listen offline')).toBeVisible();

      await pressControl(title);

      expect(app.phone.audioOutput.source?.title).toBe(title);
    },
  );

  test('leaves the active practice playing', async () => {
    await pressControl('Resting with the breath');
    await pressControl('Minimise the player');
    await pressControl('Body scan');

    expect(app.phone.audioOutput).toMatchObject({
      state: 'playing',
      source: { title: 'Resting with the breath' },
    });
  });
});
