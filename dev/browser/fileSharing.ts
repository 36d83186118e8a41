import type { FileSharing, PickedFile, SharedFile } from '@stillpond/app/types/device';

function downloadFile({ name, mimeType, text }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null);
    });
    input.click();
  });
}

export const fileSharing: FileSharing = { shareFile: downloadFile, pickFile };
