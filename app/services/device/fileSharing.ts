import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing, PickedFile, SharedFile } from '../../types/device';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

async function shareFile({ name, mimeType, text }: SharedFile): Promise<void> {
  const file = new File(getExportDirectory(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

/** Offers every type, because mail and chat apps often save a file without its media type. */
async function pickFile(): Promise<PickedFile | null> {
  const { result: file } = await File.pickFileAsync();
  return file && { name: file.name, sizeBytes: file.size, readText: () => file.text() };
}

/**
 * Deletes the copies that an earlier launch shared, since they hold journal text.
 * That cannot be done after sharing: on Android the receiving app may read the file later.
 */
export function createFileSharing(): FileSharing {
  const exportDirectory = getExportDirectory();
  if (exportDirectory.exists) {
    exportDirectory.delete();
  }
  return { shareFile, pickFile };
}
