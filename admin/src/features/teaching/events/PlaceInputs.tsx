import type { ReactElement } from 'react';
import { TextInput } from 'react-admin';

import { FieldRow } from '../../../components/form/FieldRow';
import { UrlInput } from '../../../components/form/UrlInput';

/** Edits `location` and `url`. */
export function PlaceInputs(): ReactElement {
  return (
    <FieldRow>
      <TextInput source="location" label="Place (optional)" />
      <UrlInput source="url" label="Link to join online (optional)" />
    </FieldRow>
  );
}
