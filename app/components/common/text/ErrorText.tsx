import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/spacing';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { Icon } from '../icon/Icon';
import { Text } from './Text';

export function ErrorText({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={18} color="danger" />
      <Text role="alert" variant="small" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
});
