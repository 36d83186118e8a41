import { createHash } from 'node:crypto';

import { Directory, File, Paths } from 'expo-file-system';

import { StorageError } from '../../utils/storageError';
import { createDownloadStore } from './downloadStore';

const AUDIO = new Uint8Array(1000).fill(7);

function computeMd5(bytes: Uint8Array) {
  return createHash('md5').update(bytes).digest('hex');
}

function downloadAudio(signal = new AbortController().signal) {
  return createDownloadStore().downloadFile({
    key: 'scan.m4a',
    url: 'https://stillpond.test/media/scan.m4a',
    sizeBytes: AUDIO.length,
    md5: computeMd5(AUDIO),
    signal,
    onProgress: jest.fn(),
  });
}

/** The transfer writes `bytes`, then settles as `finishTransfer` does. */
function mockTransfer(bytes: Uint8Array, finishTransfer = () => Promise.resolve()) {
  return jest.spyOn(File, 'createDownloadTask').mockImplementation((_url, destination) => {
    (destination as File).write(bytes);
    return { downloadAsync: finishTransfer } as never;
  });
}

function setFreeSpace(sizeBytes: number) {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(sizeBytes);
}

beforeEach(() => {
  jest.restoreAllMocks();
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
  // The library's in-memory file system does not compute real digests.
  jest.spyOn(File.prototype, 'md5', 'get').mockImplementation(function (this: File) {
    return computeMd5(this.bytesSync());
  });
  mockTransfer(AUDIO);
});

test('lists a complete download', async () => {
  await downloadAudio();

  expect(await createDownloadStore().listFiles()).toEqual([{ key: 'scan.m4a', sizeBytes: 1000 }]);
});

test.each([
  ['400 of 1,000 bytes', AUDIO.slice(0, 400)],
  ['another file of the same size', new Uint8Array(1000)],
])('keeps nothing when %s arrive, and does not blame storage', async (_description, bytes) => {
  mockTransfer(bytes);

  await expect(downloadAudio()).rejects.toThrow('does not match');
  expect([...(await createDownloadStore().listFiles()), ...Paths.cache.list()]).toEqual([]);
});

test('does not list a file that is still arriving', async () => {
  mockTransfer(AUDIO.slice(0, 400), () => new Promise(jest.fn()));
  void downloadAudio();

  expect(await createDownloadStore().listFiles()).toEqual([]);
});

test('rejects on cancellation even if the native task never settles', async () => {
  mockTransfer(AUDIO.slice(0, 400), () => new Promise(jest.fn()));
  const controller = new AbortController();
  const download = downloadAudio(controller.signal);
  controller.abort();

  await expect(download).rejects.toThrow('cancelled');
});

test('does not start a download that would fill the device', async () => {
  setFreeSpace(AUDIO.length);

  await expect(downloadAudio()).rejects.toThrow(StorageError);
  expect(File.createDownloadTask).not.toHaveBeenCalled();
});

test('blames storage when the device fills during the transfer', async () => {
  mockTransfer(AUDIO.slice(0, 400), () => {
    setFreeSpace(0);
    return Promise.reject(new Error('write failed: ENOSPC'));
  });

  await expect(downloadAudio()).rejects.toThrow(StorageError);
});

test("finds a download after an update has moved the app's directory", async () => {
  await downloadAudio();
  const movedDirectory = new Directory(Paths.document, 'updated');
  movedDirectory.create();
  await new Directory(Paths.document, 'downloads').move(movedDirectory);
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);

  const uri = await createDownloadStore().getFileUri('scan.m4a');

  expect(await new File(uri!).bytes()).toEqual(AUDIO);
});

test('has no URI for a removed file', async () => {
  const store = createDownloadStore();
  await downloadAudio();
  await store.removeFile('scan.m4a');

  expect(await store.getFileUri('scan.m4a')).toBeNull();
});

test('replaces a longer timer file whole', async () => {
  const store = createDownloadStore();
  await store.writeTimerFile(AUDIO);
  const uri = await store.writeTimerFile(Uint8Array.of(1, 2));

  expect(await new File(uri).bytes()).toEqual(Uint8Array.of(1, 2));
});
