import type { ReactElement } from 'react';

import type { SingleChoiceProps } from '../../../types/choice';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  return (
    <ChipRow role="radiogroup" label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
