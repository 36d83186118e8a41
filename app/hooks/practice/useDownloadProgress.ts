import type { Track } from '@stillpond/contract/records/content';

import {
  type DownloadStatus,
  selectDownloadPercent,
  selectDownloadStatus,
  sumAudioBytes,
  useDownloadsStore,
} from '../../stores/downloads/downloadsStore';
import { formatFileSize } from '../../utils/fileSizeFormat';

interface DownloadProgress {
  status: DownloadStatus;
  percent: number;
  /** The total, formatted. */
  size: string;
}

/** The combined progress of `tracks`. */
export function useDownloadProgress(tracks: readonly Track[]): DownloadProgress {
  const status = useDownloadsStore((state) => selectDownloadStatus(state, tracks));
  const percent = useDownloadsStore((state) => selectDownloadPercent(state, tracks));
  return { status, percent, size: formatFileSize(sumAudioBytes(tracks)) };
}
