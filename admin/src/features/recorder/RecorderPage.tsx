import { type AdminTrack, trackRoutes } from '@stillpond/contract/routes/admin/tracks';
import type { ReactElement } from 'react';
import { useParams } from 'react-router';

import { useRouteQuery } from '../../api/routeHooks';
import { QueryResult } from '../../components/QueryResult';
import { Recorder } from './Recorder';
import { useDraftQuery } from './useDraft';

const NEW_TRACK_DRAFT_ID = 'new';

/** Records the track that the route's `id` parameter names, or a new track if there is none. */
export function RecorderPage(): ReactElement {
  const { id } = useParams();
  return id ? <TrackLoader key={id} id={id} /> : <DraftLoader />;
}

function TrackLoader({ id }: { id: string }): ReactElement {
  const query = useRouteQuery(trackRoutes.get, { params: { id } }, { gcTime: 0 });
  return <QueryResult query={query}>{(track) => <DraftLoader track={track} />}</QueryResult>;
}

function DraftLoader({ track }: { track?: AdminTrack }): ReactElement {
  const draftId = track?.id ?? NEW_TRACK_DRAFT_ID;
  const query = useDraftQuery(draftId);
  return (
    <QueryResult query={query}>
      {(draft) => <Recorder track={track} draftId={draftId} draft={draft} />}
    </QueryResult>
  );
}
