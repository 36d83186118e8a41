import type { Resource } from '@stillpond/contract/records/content';
import type { ReactElement } from 'react';

import { openLink } from '../../../services/linkService';
import { getHostName } from '../../../utils/links';
import { Card } from '../../common/card/Card';
import { IconLabel } from '../../common/text/IconLabel';
import { Text } from '../../common/text/Text';

export function ResourceCard({ resource }: { resource: Resource }): ReactElement {
  return (
    <Card onPress={() => openLink(resource.url)}>
      <Text variant="bodyStrong">{resource.title}</Text>
      {resource.note ? <Text color="textMuted">{resource.note}</Text> : null}
      <IconLabel icon="open-outline" label={getHostName(resource.url)} color="accentText" />
    </Card>
  );
}
