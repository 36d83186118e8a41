import type { PublishStatus } from '@stillpond/contract/routes/admin/publishing';
import type { ReactElement } from 'react';

import { createChoices } from '../choices';
import { SelectFilter } from './SelectFilter';

const STATUS_CHOICES = createChoices({
  published: 'Published',
  scheduled: 'Scheduled',
  draft: 'Drafts',
} satisfies Record<PublishStatus, string>);

export function StatusFilter(): ReactElement {
  return (
    <SelectFilter source="status" label="Status" emptyLabel="Any status" choices={STATUS_CHOICES} />
  );
}
