import { Autocomplete, TextField } from '@mui/material';
import type { Practice } from '@stillpond/contract/records/course';
import type { AdminTrack } from '@stillpond/contract/routes/admin/tracks';
import { isEqual, sortBy, uniq } from 'es-toolkit';
import type { ReactElement } from 'react';

import { describePractice, getPracticeDetails } from './practices';

const UNGUIDED_MINUTES = [3, 5, 10, 15, 20, 25, 30, 40, 45, 60];

interface PracticePickerProps {
  label: string;
  tracks: AdminTrack[];
  value: Practice;
  onChange: (practice: Practice) => void;
}

export function PracticePicker({
  label,
  tracks,
  value,
  onChange,
}: PracticePickerProps): ReactElement {
  const { warning } = getPracticeDetails(value, tracks);
  return (
    <Autocomplete<Practice, false, true>
      disableClearable
      autoHighlight
      options={listOptions(tracks, value)}
      getOptionLabel={(practice) => describePractice(practice, tracks)}
      getOptionKey={(practice) => JSON.stringify(practice)}
      isOptionEqualToValue={isEqual}
      value={value}
      onChange={(_event, practice) => onChange(practice)}
      noOptionsText="No track has that name"
      renderInput={(params) => <TextField {...params} label={label} helperText={warning} />}
    />
  );
}

/** Lists the meditations, then the talks, then the lengths of unguided practice. */
function listOptions(tracks: AdminTrack[], selected: Practice): Practice[] {
  const selectedMinutes = selected.kind === 'unguided' ? [selected.minutes] : [];
  const unguidedMinutes = uniq([...UNGUIDED_MINUTES, ...selectedMinutes]);
  return [
    ...sortBy(tracks, ['kind']).map(({ id }): Practice => ({ kind: 'track', trackId: id })),
    ...unguidedMinutes.map((minutes): Practice => ({ kind: 'unguided', minutes })),
  ];
}
