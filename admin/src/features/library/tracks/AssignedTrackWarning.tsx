import { Alert } from '@mui/material';
import { type AdminTrack, trackRoutes } from '@stillpond/contract/routes/admin/tracks';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useRouteQuery } from '../../../api/routeHooks';

/** Warns when a track that a weekly plan assigns is, or is about to be, unpublished. */
export function AssignedTrackWarning({ trackId }: { trackId: string }): ReactElement | null {
  const publishedAt = useWatch<AdminTrack, 'publishedAt'>({ name: 'publishedAt' });
  const isHidden = publishedAt === null || dayjs(publishedAt).isAfter(dayjs());
  const { data: usages } = useRouteQuery(
    trackRoutes.listUsages,
    { params: { id: trackId } },
    { enabled: isHidden },
  );

  if (!isHidden || !usages?.items.length) {
    return null;
  }
  return (
    <Alert severity="warning">
      Until this track is published, it will be missing from the daily practice of{' '}
      {usages.items.map(({ label }) => label).join('; ')}.
    </Alert>
  );
}
