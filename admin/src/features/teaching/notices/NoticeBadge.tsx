import type { AdminNotice } from '@stillpond/contract/routes/admin/notices';
import type { ReactElement } from 'react';
import { RecordContextProvider } from 'react-admin';

import { Badge } from '../../../components/Badge';
import { PublishBadge } from '../../../components/PublishBadge';

export function NoticeBadge({ notice }: { notice: AdminNotice }): ReactElement {
  if (notice.status === 'published' && notice.expired) {
    return <Badge tone="neutral">Ended</Badge>;
  }
  return (
    <RecordContextProvider value={notice}>
      <PublishBadge />
    </RecordContextProvider>
  );
}
