import { Autocomplete, TextField } from '@mui/material';
import type { Practice } from '@stillpond/contract/records/course';
import type { AdminTrack } from '@stillpond/contract/routes/admin/tracks';
import { isEqual, sortBy, uniq } from 'es-toolkit';
import type { ReactElement } from 'react';

import { describePractice, getPracticeDetails } from './practices';

const UNGUIDED_MINUTES = [3, 5, 10, 15, 20, 25, 30, 40, 45, 60];

interface PracticeOption {
  practice: Practice;
  label: string;
  group?: string;
}

interface PracticePickerProps {
  label: string;
  tracks: AdminTrack[];
  value: Practice;
  onChange: (practice: Practice) => void;
}

/** Searches the tracks and the lengths of unguided practice in one list. */
export function PracticePicker({
  label,
  tracks,
  value,
  onChange,
}: PracticePickerProps): ReactElement {
  const options = [...listTrackOptions(tracks), ...listUnguidedOptions(value)];
  const { warning } = getPracticeDetails(value, tracks);
  return (
    <Autocomplete<PracticeOption, false, true>
      disableClearable
      autoHighlight
      options={options}
      groupBy={({ group = '' }) => group}
      getOptionKey={({ practice }) => JSON.stringify(practice)}
      isOptionEqualToValue={(option, selected) => isEqual(option.practice, selected.practice)}
      value={{ practice: value, label: describePractice(value, tracks) }}
      onChange={(_event, option) => onChange(option.practice)}
      noOptionsText="No track has that name"
      renderInput={(params) => <TextField {...params} label={label} helperText={warning} />}
    />
  );
}

function listTrackOptions(tracks: AdminTrack[]): PracticeOption[] {
  return sortBy(tracks, ['kind']).map((track) => {
    const practice: Practice = { kind: 'track', trackId: track.id };
    const group = track.kind === 'talk' ? 'Talks' : 'Meditations';
    return { practice, label: describePractice(practice, [track]), group };
  });
}

function listUnguidedOptions(selected: Practice): PracticeOption[] {
  const selectedMinutes = selected.kind === 'unguided' ? [selected.minutes] : [];
  return uniq([...UNGUIDED_MINUTES, ...selectedMinutes]).map((minutes) => {
    const practice: Practice = { kind: 'unguided', minutes };
    return { practice, label: describePractice(practice, []), group: 'Without a recording' };
  });
}
