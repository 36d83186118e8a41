import { FormControl, FormControlLabel, FormLabel, Radio, RadioGroup } from '@mui/material';
import type { Track } from '@stillpond/contract/records/content';
import { type ReactElement, useId } from 'react';
import { useController } from 'react-hook-form';

import { Thumbnail } from '../../../components/list/Thumbnail';
import { RADIUS } from '../../../theme/radius';
import { COVERS } from './covers';

const RADIO_STYLE = {
  p: '2px',
  border: '3px solid transparent',
  borderRadius: RADIUS.card,
  '&.Mui-checked': { borderColor: 'role.text' },
};

export function CoverInput(): ReactElement {
  const labelId = useId();
  const { field } = useController<Track, 'cover'>({ name: 'cover' });
  return (
    <FormControl>
      <FormLabel id={labelId}>Picture</FormLabel>
      <RadioGroup
        row
        aria-labelledby={labelId}
        value={field.value}
        onChange={field.onChange}
        sx={{ alignItems: 'start', rowGap: 1 }}
      >
        {Object.entries(COVERS).map(([cover, { label, url }]) => {
          const image = <Thumbnail url={url} size={56} />;
          return (
            <FormControlLabel
              key={cover}
              value={cover}
              label={label}
              labelPlacement="bottom"
              disableTypography
              control={<Radio icon={image} checkedIcon={image} sx={RADIO_STYLE} />}
              sx={{ width: 72, m: 0, fontSize: '0.75rem', textAlign: 'center' }}
            />
          );
        })}
      </RadioGroup>
    </FormControl>
  );
}
