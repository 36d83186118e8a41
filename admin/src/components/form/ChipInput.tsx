import { Box } from '@mui/material';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { ChipRadioGroup } from './ChipRadioGroup';

interface ChipInputProps {
  source: string;
  label: string;
  options: Record<string, string>;
}

export function ChipInput({ source, ...groupProps }: ChipInputProps): ReactElement {
  const { field } = useController<Record<string, string>>({ name: source });
  return (
    <Box sx={{ mb: 1.5 }}>
      <ChipRadioGroup {...groupProps} value={field.value} onChange={field.onChange} />
    </Box>
  );
}
