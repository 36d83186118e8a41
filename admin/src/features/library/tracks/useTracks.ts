import type { AdminTrack } from '@stillpond/contract/routes/admin/tracks';
import type { UseQueryResult } from '@tanstack/react-query';

import { useAllRecords } from '../../../api/useAllRecords';

export function useTracks(): UseQueryResult<AdminTrack[]> {
  return useAllRecords('tracks', 'title');
}
