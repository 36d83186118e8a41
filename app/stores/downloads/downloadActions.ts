import type { Track } from '@stillpond/contract/records/content';

import { i18n } from '../../configs/i18n';
import { reportError } from '../../services/crashService';
import { showErrorToast } from '../../utils/toast';
import { getDownload, updateDownloadRequests, useDownloadsStore } from './downloadsStore';
import { fetchAudioFile, removeAudioFile } from './transfers';

// These run on a press. They show their own failures, and never reject.

/** A requested track is downloaded as soon as there is a connection. */
export function requestDownloads(trackIds: string[]): void {
  const { requestedTrackIds } = useDownloadsStore.getState();
  updateDownloadRequests({ requestedTrackIds: [...new Set([...requestedTrackIds, ...trackIds])] });
}

/** Starts every transfer at once, because iOS suspends the app but finishes running transfers. */
export async function downloadTracks(tracks: readonly Track[]): Promise<void> {
  requestDownloads(tracks.map(({ id }) => id));
  const failure = (await Promise.all(tracks.map(fetchAudioFile))).find(Boolean);
  if (failure) {
    showErrorToast(i18n.t(`practice:downloads.failures.${failure}`));
  }
}

async function removeAudioFiles(keys: string[]): Promise<void> {
  try {
    await Promise.all(keys.map(removeAudioFile));
  } catch (error) {
    reportError(error, 'removeDownloads');
    showErrorToast(i18n.t('practice:downloads.removeFailed'));
  }
}

export async function removeDownloads(tracks: readonly Track[]): Promise<void> {
  const { requestedTrackIds } = useDownloadsStore.getState();
  const removedIds = new Set(tracks.map(({ id }) => id));
  updateDownloadRequests({
    requestedTrackIds: requestedTrackIds.filter((id) => !removedIds.has(id)),
  });
  await removeAudioFiles(tracks.map(({ audioKey }) => audioKey));
}

/** Keeps those of `tracks` that have finished. */
export function cancelDownloads(tracks: readonly Track[]): Promise<void> {
  return removeDownloads(
    tracks.filter(({ audioKey }) => getDownload(audioKey)?.status !== 'downloaded'),
  );
}

/** Also stops keeping the week downloaded, which would fill the freed space again. */
export function removeAllDownloads(): Promise<void> {
  updateDownloadRequests({ requestedTrackIds: [], keepsWeekDownloaded: false });
  return removeAudioFiles([...useDownloadsStore.getState().downloads.keys()]);
}
