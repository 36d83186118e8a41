import { compact, uniq } from 'es-toolkit';
import type { ReactElement } from 'react';

import { useAllRecords } from '../../api/useAllRecords';
import { SuggestionInput } from '../../components/form/SuggestionInput';
import { useResourceName } from '../../components/useResourceName';

/** Suggests the topics that the enclosing resource's records already have. */
export function TopicInput({ source = 'topic' }: { source?: string }): ReactElement {
  const resource = useResourceName();
  const { data: records = [] } = useAllRecords<{ id: string; topic: string | null }>(
    resource,
    'title',
  );
  const topics = uniq(compact(records.map(({ topic }) => topic))).toSorted();
  return (
    <SuggestionInput
      source={source}
      label="Topic"
      helperText="Choose one, or type a new one."
      choices={topics.map((topic) => ({ id: topic, name: topic }))}
    />
  );
}
