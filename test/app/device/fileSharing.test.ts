import { createFileSharing } from '@stillpond/app/services/device/fileSharing';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** Resolves to the file that reached the share sheet. */
async function shareText(text: string, fileSharing = createFileSharing()) {
  await fileSharing.shareFile({ name: 'journal.md', mimeType: 'text/markdown', text });
  const [uri] = jest.mocked(shareAsync).mock.lastCall!;
  return new File(uri);
}

describe('shareFile', () => {
  it('shares a file that holds the text', async () => {
    const file = await shareText('Café 静 🍊');

    expect(await file.text()).toBe('Café 静 🍊');
  });

  it('gives the share sheet the name and the media type', async () => {
    await shareText('A note');

    expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/journal\.md$/), {
      mimeType: 'text/markdown',
    });
  });

  it('replaces a longer export of the same name', async () => {
    const fileSharing = createFileSharing();
    await shareText('A longer first export', fileSharing);

    const file = await shareText('Second', fileSharing);

    expect(await file.text()).toBe('Second');
  });

  it('deletes the shared copy at the next launch', async () => {
    const file = await shareText('A note');

    createFileSharing();

    expect(file.exists).toBe(false);
  });
});

describe('pickFile', () => {
  function mockPickedFile(file: File | null) {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: file, canceled: !file } as never);
  }

  it("resolves to the file's name, size and text", async () => {
    const file = new File(Paths.cache, 'journal.json');
    file.write('{}');
    mockPickedFile(file);

    const pickedFile = await createFileSharing().pickFile();

    expect(pickedFile).toMatchObject({ name: 'journal.json', sizeBytes: 2 });
    expect(await pickedFile?.readText()).toBe('{}');
  });

  it('resolves to null when the picker is cancelled', async () => {
    mockPickedFile(null);

    expect(await createFileSharing().pickFile()).toBeNull();
  });
});
