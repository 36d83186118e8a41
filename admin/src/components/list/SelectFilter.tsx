import { Select } from '@mui/material';
import type { ReactElement } from 'react';
import { useInput } from 'react-admin';

import type { Choice } from '../choices';

interface SelectFilterProps {
  /** The list route's query parameter. */
  source: string;
  label: string;
  /** The option that turns the filter off, such as "All courses". */
  emptyLabel: string;
  choices: readonly Choice[];
}

export function SelectFilter({
  source,
  label,
  emptyLabel,
  choices,
}: SelectFilterProps): ReactElement {
  const { ref, ...field } = useInput({ source }).field;
  return (
    <Select
      {...field}
      inputRef={ref}
      native
      size="small"
      inputProps={{ 'aria-label': label }}
      sx={{ maxWidth: 220 }}
    >
      <option value="">{emptyLabel}</option>
      {choices.map(({ id, name }) => (
        <option key={id} value={id}>
          {name}
        </option>
      ))}
    </Select>
  );
}
