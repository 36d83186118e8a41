import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/spacing';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';
import { Card } from './Card';

interface TileCardProps {
  /** A cover, or anything else of its shape. */
  tile: ReactNode;
  onPress: () => void;
  children: ReactNode;
}

/** A pressable card with a square tile beside a few lines of text. */
export function TileCard({ tile, onPress, children }: TileCardProps): ReactElement {
  const isTextLarge = useIsTextLarge();

  return (
    <Card onPress={onPress} style={styles.card}>
      {tile}
      <View style={[styles.details, isTextLarge && styles.detailsBelowTile]}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
  },
  details: { flexGrow: 1, flexBasis: 0, gap: 2 },
  detailsBelowTile: { flexBasis: '100%' },
});
