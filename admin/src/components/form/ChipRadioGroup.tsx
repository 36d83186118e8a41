import { FormControlLabel, Radio, RadioGroup } from '@mui/material';
import type { ReactElement } from 'react';

import { RADIUS } from '../../theme/radius';

interface ChipRadioGroupProps<Value extends string> {
  /** The group's accessible name. */
  label: string;
  /** The label of each value. */
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice, drawn as the app's chips. */
export function ChipRadioGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipRadioGroupProps<Value>): ReactElement {
  return (
    <RadioGroup
      row
      aria-label={label}
      value={value}
      onChange={(_event, choice) => onChange(choice as Value)}
      sx={{ gap: 1 }}
    >
      {Object.entries<string>(options).map(([optionValue, optionLabel]) => (
        <FormControlLabel
          key={optionValue}
          value={optionValue}
          label={optionLabel}
          disableTypography
          control={
            <Radio
              sx={{
                position: 'absolute',
                inset: 0,
                borderRadius: RADIUS.pill,
                svg: { display: 'none' },
              }}
            />
          }
          sx={{
            position: 'relative',
            minHeight: 44,
            m: 0,
            px: 2,
            borderRadius: RADIUS.pill,
            fontSize: '0.875rem',
            fontWeight: 600,
            bgcolor: optionValue === value ? 'role.text' : 'role.page',
            color: optionValue === value ? 'role.card' : 'role.text',
          }}
        />
      ))}
    </RadioGroup>
  );
}
