import { Autocomplete, TextField } from '@mui/material';
import type { GroupInput } from '@stillpond/contract/routes/admin/groups';
import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { getTimeZoneCity } from './describeGroup';

export function TimeZoneInput(): ReactElement {
  const { field, fieldState } = useController<GroupInput, 'timeZone'>({ name: 'timeZone' });
  const { ref, value, onChange } = field;
  return (
    <Autocomplete
      disableClearable
      autoHighlight
      options={uniq([...Intl.supportedValuesOf('timeZone'), value])}
      getOptionLabel={getTimeZoneLabel}
      getOptionKey={(timeZone) => timeZone}
      noOptionsText="Try the largest city near you"
      value={value}
      onChange={(_event, timeZone) => onChange(timeZone)}
      renderInput={(params) => (
        <TextField
          {...params}
          label="Time zone"
          inputRef={ref}
          error={fieldState.invalid}
          helperText={fieldState.error?.message ?? ' '}
        />
      )}
    />
  );
}

/** "Europe/London" gives "London, Europe". */
function getTimeZoneLabel(timeZone: string): string {
  return uniq([getTimeZoneCity(timeZone), timeZone.split('/')[0]]).join(', ');
}
