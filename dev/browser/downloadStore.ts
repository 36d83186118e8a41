import { md5 } from '@noble/hashes/legacy';
import { bytesToHex, concatBytes } from '@noble/hashes/utils';
import type { DownloadRequest, DownloadStore } from '@stillpond/app/types/downloads';
import { StorageError } from '@stillpond/app/utils/storageError';

const CACHE_NAME = 'downloads';

async function fetchBytes({ url, signal, onProgress }: DownloadRequest): Promise<Uint8Array> {
  const response = await fetch(url, { signal });
  if (!response.ok || !response.body) {
    throw new Error(`The download failed with HTTP status ${response.status}`);
  }

  const reader = response.body.getReader();
  const chunks: Uint8Array[] = [];
  let receivedBytes = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    chunks.push(chunk.value);
    receivedBytes += chunk.value.length;
    onProgress(receivedBytes);
  }
  return concatBytes(...chunks);
}

/** Keeps downloads in the Cache API, so that they survive a reload and play offline. */
export function createBrowserDownloadStore(): DownloadStore {
  const openCache = (): Promise<Cache> => caches.open(CACHE_NAME);
  const getPath = (key: string): string => `/${key}`;
  let objectUrl = '';

  /** One file plays at a time, so each URL releases the one before it. */
  function replaceObjectUrl(blob: Blob): string {
    URL.revokeObjectURL(objectUrl);
    objectUrl = URL.createObjectURL(blob);
    return objectUrl;
  }

  async function readBlob(key: string): Promise<Blob | undefined> {
    const response = await (await openCache()).match(getPath(key));
    return response?.blob();
  }

  return {
    async listFiles() {
      const requests = await (await openCache()).keys();
      const keys = requests.map(({ url }) => new URL(url).pathname.slice(1));
      return Promise.all(
        keys.map(async (key) => ({ key, sizeBytes: (await readBlob(key))?.size ?? 0 })),
      );
    },
    async downloadFile(request) {
      const bytes = await fetchBytes(request);
      if (bytes.length !== request.sizeBytes || bytesToHex(md5(bytes)) !== request.md5) {
        throw new Error(`The download of "${request.key}" does not match its size and digest`);
      }
      try {
        await (await openCache()).put(getPath(request.key), new Response(bytes.slice()));
      } catch (cause) {
        throw new StorageError(`Failed to store "${request.key}"`, { cause });
      }
    },
    async getFileUri(key) {
      const blob = await readBlob(key);
      return blob ? replaceObjectUrl(blob) : null;
    },
    async removeFile(key) {
      await (await openCache()).delete(getPath(key));
    },
    writeTimerFile: (bytes) =>
      Promise.resolve(replaceObjectUrl(new Blob([bytes], { type: 'audio/mpeg' }))),
  };
}
