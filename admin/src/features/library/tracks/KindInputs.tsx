import type { Track } from '@stillpond/contract/records/content';
import type { ReactElement } from 'react';
import { SelectInput } from 'react-admin';
import { useWatch } from 'react-hook-form';

import { createChoices } from '../../../components/choices';
import { TopicInput } from '../TopicInput';

export const KIND_LABELS: Record<Track['kind'], string> = {
  meditation: 'Meditation',
  talk: 'Talk',
};

/** Edits a track's `kind`, and the `topic` by which the app groups talks. */
export function KindInputs({ pathPrefix = '' }: { pathPrefix?: string }): ReactElement {
  const kind: unknown = useWatch({ name: `${pathPrefix}kind` });
  return (
    <>
      <SelectInput
        source={`${pathPrefix}kind`}
        label="Kind"
        choices={createChoices(KIND_LABELS)}
        isRequired
      />
      {kind === 'talk' && <TopicInput source={`${pathPrefix}topic`} />}
    </>
  );
}
