import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '../buttons/Touchable';
import { Icon, type IconName } from '../icon/Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { rowStyles } from './rowStyles';

interface ListRowProps extends RowContentProps {
  leading?: ReactNode;
  /** May hold a control only in a row without `onPress`. */
  trailing?: ReactNode;
  /** Ends a pressable row. */
  trailingIcon?: IconName | null;
  onPress?: () => void;
}

export function ListRow({
  leading,
  trailing,
  trailingIcon = 'chevron-forward',
  onPress,
  ...contentProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <RowContent {...contentProps} />
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={rowStyles.row}>
      {content}
      {trailingIcon && <Icon name={trailingIcon} size={18} color="outline" />}
    </Touchable>
  ) : (
    <View style={rowStyles.row}>{content}</View>
  );
}
