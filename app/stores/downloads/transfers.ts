import type { Track } from '@stillpond/contract/records/content';

import { getServices } from '../../services/appServices';
import { createMediaUrl } from '../../services/mediaService';
import type { MediaFailure } from '../../types/playback';
import { getMediaFailure } from '../../utils/mediaFailure';
import { getDownload, setDownload } from './downloadsStore';

async function transferAudio(track: Track, controller: AbortController): Promise<void> {
  const { audioKey: key, audioBytes: sizeBytes, audioMd5: md5 } = track;
  const { signal } = controller;

  function onProgress(receivedBytes: number): void {
    if (!signal.aborted) {
      setDownload(key, { status: 'downloading', receivedBytes, controller });
    }
  }

  onProgress(0);
  const url = await createMediaUrl(key);
  if (!signal.aborted) {
    const request = { key, url, sizeBytes, md5, signal, onProgress };
    await getServices().downloadStore.downloadFile(request);
    setDownload(key, { status: 'downloaded', receivedBytes: sizeBytes });
  }
}

/** Resolves to the cause of a failure, or to null. Skips a file that is here or on its way. */
export async function fetchAudioFile(track: Track): Promise<MediaFailure | null> {
  const status = getDownload(track.audioKey)?.status;
  if (status === 'downloaded' || status === 'downloading') {
    return null;
  }

  const controller = new AbortController();
  try {
    await transferAudio(track, controller);
    return null;
  } catch (error) {
    if (controller.signal.aborted) {
      return null;
    }
    setDownload(track.audioKey, { status: 'failed', receivedBytes: 0 });
    return getMediaFailure(error);
  }
}

/** Deletes the file, or cancels its transfer. */
export async function removeAudioFile(key: string): Promise<void> {
  const download = getDownload(key);
  if (download?.status === 'downloading') {
    download.controller.abort();
  } else if (download?.status === 'downloaded') {
    await getServices().downloadStore.removeFile(key);
  }
  setDownload(key, null);
}
