import { useNavigation } from '@react-navigation/native';
import type { Thread } from '@stillpond/contract/records/community';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/spacing';
import { Badge } from '../../common/badge/Badge';
import { Card } from '../../common/card/Card';
import { IconLabel } from '../../common/text/IconLabel';
import { Text } from '../../common/text/Text';
import { PostHeader } from '../posts/PostHeader';
import { ThreadBadges } from '../posts/ThreadBadges';

/** More than two lines show, and little enough for a screen reader to say. */
const PREVIEW_LENGTH = 240;

export function ThreadCard({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useNavigation();

  return (
    <Card
      onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
      style={styles.card}
    >
      <PostHeader post={thread} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{thread.title}</Text>
        <Text variant="small" color="textMuted" numberOfLines={2} style={styles.preview}>
          {thread.body.replace(/\s+/g, ' ').slice(0, PREVIEW_LENGTH)}
        </Text>
      </View>
      <View style={styles.footer}>
        {thread.status === 'hidden' ? (
          <Badge label={t('post.awaitingReview')} icon="time" />
        ) : (
          <IconLabel icon="chatbubble" label={t('post.replyCount', { count: thread.replyCount })} />
        )}
        <ThreadBadges thread={thread} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  texts: { gap: spacing.xs },
  preview: { fontWeight: '400' },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
