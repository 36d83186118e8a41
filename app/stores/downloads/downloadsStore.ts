import type { Track } from '@stillpond/contract/records/content';
import { z } from 'zod';
import { create } from 'zustand';

import { getServices } from '../../services/appServices';
import { runInBackground } from '../../services/crashService';
import { openStoredValue } from '../../services/storage/appStorage';
import type { Playable } from '../../types/playback';
import { useNetworkStore } from '../networkStore';

const requestsSchema = z.object({
  /** By track and not by file, so that replaced audio is fetched again. */
  requestedTrackIds: z.array(z.string()).default([]),
  keepsWeekDownloaded: z.boolean().default(false),
});
type DownloadRequests = z.infer<typeof requestsSchema>;

export type Download =
  | { status: 'downloading'; receivedBytes: number; controller: AbortController }
  | { status: 'downloaded'; receivedBytes: number }
  | { status: 'failed'; receivedBytes: 0 };

export type DownloadStatus = Download['status'] | 'none';

interface DownloadsState extends DownloadRequests {
  /** By media key. */
  downloads: ReadonlyMap<string, Download>;
}

const storedRequests = openStoredValue('downloadRequests', requestsSchema);

export const useDownloadsStore = create<DownloadsState>(() => ({
  ...requestsSchema.parse({}),
  downloads: new Map(),
}));

export async function loadDownloads(): Promise<void> {
  const [requests, files] = await Promise.all([
    storedRequests.read(),
    getServices().downloadStore.listFiles(),
  ]);
  const downloads = new Map<string, Download>(
    files.map(({ key, sizeBytes }) => [key, { status: 'downloaded', receivedBytes: sizeBytes }]),
  );
  useDownloadsStore.setState({ ...requests, downloads });
}

export function updateDownloadRequests(changes: Partial<DownloadRequests>): void {
  useDownloadsStore.setState(changes);
  const { downloads, ...requests } = useDownloadsStore.getState();
  runInBackground(storedRequests.write(requests), 'saveDownloadRequests');
}

export function getDownload(key: string): Download | undefined {
  return useDownloadsStore.getState().downloads.get(key);
}

export function setDownload(key: string, download: Download | null): void {
  const downloads = new Map(useDownloadsStore.getState().downloads);
  if (download) {
    downloads.set(key, download);
  } else {
    downloads.delete(key);
  }
  useDownloadsStore.setState({ downloads });
}

/** The combined status of `tracks`. */
export function selectDownloadStatus(
  { downloads }: DownloadsState,
  tracks: readonly Track[],
): DownloadStatus {
  const statuses = tracks.map(({ audioKey }) => downloads.get(audioKey)?.status ?? 'none');
  const precedence = ['downloading', 'failed', 'none'] as const;
  return precedence.find((status) => statuses.includes(status)) ?? 'downloaded';
}

export function sumAudioBytes(tracks: readonly Track[]): number {
  return tracks.reduce((sum, { audioBytes }) => sum + audioBytes, 0);
}

export function selectDownloadPercent(
  { downloads }: DownloadsState,
  tracks: readonly Track[],
): number {
  const receivedBytes = tracks.reduce(
    (sum, { audioKey }) => sum + (downloads.get(audioKey)?.receivedBytes ?? 0),
    0,
  );
  return Math.floor((100 * receivedBytes) / Math.max(1, sumAudioBytes(tracks)));
}

export function selectUsedBytes({ downloads }: DownloadsState): number {
  return [...downloads.values()]
    .filter(({ status }) => status === 'downloaded')
    .reduce((sum, { receivedBytes }) => sum + receivedBytes, 0);
}

export function canPlayNow(playable: Playable): boolean {
  return (
    useNetworkStore.getState().isOnline ||
    playable.kind === 'timer' ||
    getDownload(playable.track.audioKey)?.status === 'downloaded'
  );
}
