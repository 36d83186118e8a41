import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/spacing';
import { Card } from './Card';

interface TileCardProps {
  /** A cover, or anything else of its shape. */
  tile: ReactNode;
  onPress: () => void;
  children: ReactNode;
}

/** A pressable card with a square tile beside a few lines of text. */
export function TileCard({ tile, onPress, children }: TileCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      {tile}
      <View style={styles.details}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  details: { flex: 1, gap: 2 },
});
