import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '../../../constants/radius';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';
import { Icon, type IconName } from '../icon/Icon';
import { Text } from '../text/Text';

export interface RowContentProps {
  label: string;
  description?: string;
  icon?: IconName;
  destructive?: boolean;
}

/** The icon, label and description that every kind of row starts with. */
export function RowContent({
  label,
  description,
  icon,
  destructive,
}: RowContentProps): ReactElement {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();

  return (
    <>
      {icon && !isTextLarge && (
        <View style={[styles.iconTile, destructive && styles.destructiveTile]}>
          <Icon name={icon} size={20} color={destructive ? 'danger' : 'accentText'} />
        </View>
      )}
      <View style={styles.texts}>
        <Text color={destructive ? 'danger' : 'text'} style={styles.label}>
          {label}
        </Text>
        {description ? (
          <Text variant="small" color="textMuted" style={styles.description}>
            {description}
          </Text>
        ) : null}
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    iconTile: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 36,
      height: 36,
      borderRadius: radius.cover,
      backgroundColor: colors.accentSoft,
    },
    destructiveTile: { backgroundColor: colors.dangerSoft },
    texts: { flex: 1 },
    label: { fontWeight: '600' },
    description: { fontWeight: '400' },
  }),
);
