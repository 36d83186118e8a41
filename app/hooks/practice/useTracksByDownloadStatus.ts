import type { Track } from '@stillpond/contract/records/content';
import { useShallow } from 'zustand/react/shallow';

import { useContentStore } from '../../stores/contentStore';
import {
  type DownloadStatus,
  selectDownloadStatus,
  useDownloadsStore,
} from '../../stores/downloads/downloadsStore';

export function useTracksByDownloadStatus(...statuses: DownloadStatus[]): Track[] {
  const tracks = useContentStore((state) => state.tracks);
  return useDownloadsStore(
    useShallow((state) =>
      tracks.filter((track) => statuses.includes(selectDownloadStatus(state, [track]))),
    ),
  );
}
