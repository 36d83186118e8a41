import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/spacing';
import { Companion } from '../art/Companion';
import { Card } from '../common/card/Card';
import { Text } from '../common/text/Text';

export function AccountIntroduction({ message }: { message: string }): ReactElement {
  return (
    <Card tone="accent" style={styles.card}>
      <Companion size={56} mood={4} />
      <Text variant="small" style={styles.message}>
        {message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1 },
});
