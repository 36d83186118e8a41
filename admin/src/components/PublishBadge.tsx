import type { Instant } from '@stillpond/contract/fields';
import type { PublishStatus } from '@stillpond/contract/routes/admin/publishing';
import type { ReactElement } from 'react';
import { useRecordContext } from 'react-admin';

import { formatDay } from '../utils/format';
import { Badge } from './Badge';

/** The publishing status of the record in context. */
export function PublishBadge(): ReactElement {
  const record = useRecordContext<{ status: PublishStatus; publishedAt: Instant | null }>();
  if (!record?.publishedAt) {
    return <Badge tone="neutral">Draft</Badge>;
  }
  if (record.status === 'scheduled') {
    return <Badge>Scheduled · {formatDay(record.publishedAt)}</Badge>;
  }
  return <Badge tone="done">Published</Badge>;
}
