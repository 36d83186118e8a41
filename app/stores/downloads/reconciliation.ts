import type { Track } from '@stillpond/contract/records/content';

import { subscribeToForeground } from '../../services/appLifecycle';
import { runInBackground } from '../../services/crashService';
import type { Unsubscribe } from '../../types/subscription';
import { listWeekTracks } from '../../utils/practice/trackSections';
import { combineSubscriptions } from '../../utils/subscriptions';
import { useContentStore } from '../contentStore';
import { getCurrentCourse } from '../currentCourse';
import { subscribeToReconnect, useNetworkStore } from '../networkStore';
import { profileStore } from '../recordStores';
import { updateDownloadRequests, useDownloadsStore } from './downloadsStore';
import { fetchAudioFile, removeAudioFile } from './transfers';

/** Includes next week, which may begin on a day without a connection. */
function listUpcomingTracks(tracks: readonly Track[]): Track[] {
  const current = getCurrentCourse();
  if (!current) {
    return [];
  }
  const { course, position } = current;
  return [position.week, position.week + 1].flatMap((week) => listWeekTracks(course, tracks, week));
}

function fetchMissingFiles(tracks: readonly Track[]): void {
  const { requestedTrackIds, keepsWeekDownloaded } = useDownloadsStore.getState();
  const requestedIds = new Set(requestedTrackIds);
  const requestedTracks = tracks.filter(({ id }) => requestedIds.has(id));
  const weekTracks = keepsWeekDownloaded ? listUpcomingTracks(tracks) : [];
  [...requestedTracks, ...weekTracks].forEach((track) => void fetchAudioFile(track));
}

function removeUnusedFiles(tracks: readonly Track[]): void {
  const usedKeys = new Set(tracks.map(({ audioKey }) => audioKey));
  for (const key of useDownloadsStore.getState().downloads.keys()) {
    if (!usedKeys.has(key)) {
      runInBackground(removeAudioFile(key), 'removeUnusedDownload');
    }
  }
}

function reconcileDownloads(): void {
  const { tracks } = useContentStore.getState();
  // The list is also empty while it has yet to load, which is no reason to delete anything.
  if (tracks.length > 0 && useNetworkStore.getState().isOnline) {
    removeUnusedFiles(tracks);
    fetchMissingFiles(tracks);
  }
}

export function setKeepsWeekDownloaded(keepsWeekDownloaded: boolean): void {
  updateDownloadRequests({ keepsWeekDownloaded });
  reconcileDownloads();
}

/** Retries interrupted downloads, fetches replaced audio, and deletes what no track uses. */
export function watchDownloads(): Unsubscribe {
  reconcileDownloads();
  return combineSubscriptions(
    useContentStore.subscribe(({ tracks }, previous) => {
      if (tracks !== previous.tracks) {
        reconcileDownloads();
      }
    }),
    profileStore.subscribe(reconcileDownloads),
    subscribeToReconnect(reconcileDownloads),
    subscribeToForeground(reconcileDownloads),
  );
}
