import type { ReactElement } from 'react';

import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icon/Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { rowStyles } from './rowStyles';

interface RadioRowProps extends RowContentProps {
  selected: boolean;
  onPress: () => void;
}

export function RadioRow({ selected, onPress, ...contentProps }: RadioRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={contentProps.label}
      aria-checked={selected}
      accessibilityHint={contentProps.description}
      onPress={() => onPress()}
      style={rowStyles.row}
    >
      <Icon
        name={selected ? 'radio-button-on' : 'radio-button-off'}
        size={26}
        color={selected ? 'accentText' : 'outline'}
      />
      <RowContent {...contentProps} />
    </Touchable>
  );
}
