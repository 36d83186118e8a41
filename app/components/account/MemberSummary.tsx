import type { Member } from '@stillpond/contract/routes/access';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/spacing';
import { Companion } from '../art/Companion';
import { Card } from '../common/card/Card';
import { Text } from '../common/text/Text';

export function MemberSummary({ member }: { member: Member }): ReactElement {
  return (
    <Card tone="accent" style={styles.card}>
      <Companion size={64} />
      <View style={styles.details}>
        <Text variant="title" headingLevel={2}>
          {member.displayName}
        </Text>
        <Text variant="small" color="textMuted">
          {member.email}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  details: { flex: 1 },
});
