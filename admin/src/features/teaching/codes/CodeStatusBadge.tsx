import type { CodeStatus } from '@stillpond/contract/routes/admin/codes';
import type { ComponentProps, ReactElement } from 'react';

import { Badge } from '../../../components/Badge';

const BADGE_PROPS: Record<CodeStatus, ComponentProps<typeof Badge>> = {
  open: { tone: 'done', children: 'Open' },
  notYetValid: { tone: 'accent', children: 'Not open yet' },
  full: { tone: 'accent', children: 'Full' },
  expired: { tone: 'neutral', children: 'Expired' },
  closed: { tone: 'neutral', children: 'Closed to new people' },
  revoked: { tone: 'danger', children: 'Revoked' },
};

export function CodeStatusBadge({ status }: { status: CodeStatus }): ReactElement {
  return <Badge {...BADGE_PROPS[status]} />;
}
