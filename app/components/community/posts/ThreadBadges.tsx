import type { Thread } from '@stillpond/contract/records/community';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/spacing';
import { Badge } from '../../common/badge/Badge';

export function ThreadBadges({ thread }: { thread: Thread }): ReactElement | null {
  const { t } = useTranslation('community');
  const isForGroup = thread.audience === 'group';

  if (!thread.pinned && !isForGroup) {
    return null;
  }
  return (
    <View style={styles.badges}>
      {thread.pinned && <Badge label={t('post.pinned')} icon="pin" />}
      {isForGroup && <Badge label={t('post.group')} icon="people" tone="neutral" />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: spacing.xs },
});
