import type { Resource } from '@stillpond/contract/records/content';
import type { ReactElement } from 'react';

import { getHostName } from '../../../utils/links';
import { findKnownCategory } from '../../../utils/resources';
import { LinkRow } from '../../common/rows/LinkRow';
import { RowGroup } from '../../common/rows/RowGroup';

const CATEGORY_ICONS = {
  social: 'chatbubbles',
  community: 'people',
  website: 'globe',
  app: 'phone-portrait',
  other: 'link',
} as const;

export function ResourceCard({ resource }: { resource: Resource }): ReactElement {
  return (
    <RowGroup>
      <LinkRow
        icon={CATEGORY_ICONS[findKnownCategory(resource) ?? 'other']}
        label={resource.title}
        description={[resource.note, getHostName(resource.url)].filter(Boolean).join('\n')}
        url={resource.url}
      />
    </RowGroup>
  );
}
