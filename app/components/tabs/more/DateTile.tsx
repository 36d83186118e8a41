import type { Instant } from '@stillpond/contract/fields';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '../../../constants/radius';
import { spacing } from '../../../constants/spacing';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { formatDate } from '../../../utils/dateFormat';
import { Text } from '../../common/text/Text';

export function DateTile({ instant }: { instant: Instant }): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.tile}>
      <Text variant="captionStrong" color="accentText">
        {formatDate(instant, 'weekday')}
      </Text>
      <Text variant="title">{formatDate(instant, 'dayOfMonth')}</Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      minWidth: 64,
      padding: spacing.sm,
      borderRadius: radius.cover,
      backgroundColor: colors.accentSoft,
    },
  }),
);
