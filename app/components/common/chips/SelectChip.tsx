import { type ReactElement, useState } from 'react';

import type { SingleChoiceProps } from '../../../types/choice';
import { BottomSheet } from '../overlays/BottomSheet';
import { RadioGroup } from '../rows/RadioGroup';
import { Chip } from './Chip';

/** Shows the current choice, and opens the others in a sheet titled `label`. */
export function SelectChip<Value>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label ?? label;

  function selectValue(newValue: Value): void {
    setIsOpen(false);
    onChange(newValue);
  }

  return (
    <>
      <Chip
        role="button"
        label={valueLabel}
        aria-label={`${label}, ${valueLabel}`}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet title={label} visible={isOpen} onClose={() => setIsOpen(false)}>
        <RadioGroup label={label} options={options} value={value} onChange={selectValue} />
      </BottomSheet>
    </>
  );
}
