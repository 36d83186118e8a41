import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/spacing';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { Companion } from '../art/Companion';
import { Card } from '../common/card/Card';

/** Heads an account screen: the companion, with `children` beside it. */
export function AccountIntroduction({ children }: { children: ReactNode }): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <Card tone="accent" style={styles.card}>
      {!isTextLarge && <Companion size={56} mood={4} />}
      <View style={styles.content}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1 },
});
