import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SingleChoiceProps } from '../../../types/choice';
import { RadioRow } from './RadioRow';

export function RadioGroup<Value>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <RadioRow
          key={String(option.value)}
          label={option.label}
          description={option.description}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
