import type { FlashListRef } from '@shopify/flash-list';
import type { Post } from '@stillpond/contract/records/community';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/spacing';
import type { LiveThread } from '../../../hooks/community/useLiveThread';
import { Banner } from '../../common/banner/Banner';
import { Card } from '../../common/card/Card';
import { PageList } from '../../common/layout/PageList';
import { LoadGate } from '../../common/states/LoadGate';
import { SectionHeading } from '../../common/text/SectionHeading';
import { Text } from '../../common/text/Text';
import { HelpLink } from '../HelpLink';
import { PostBody } from '../posts/PostBody';
import { PostHeader } from '../posts/PostHeader';
import { ThreadBadges } from '../posts/ThreadBadges';

interface ThreadViewProps {
  liveThread: LiveThread;
  listRef: Ref<FlashListRef<Post>>;
  onOpenOptions: (post: Post) => void;
}

export function ThreadView({ liveThread, listRef, onOpenOptions }: ThreadViewProps): ReactElement {
  const { t } = useTranslation('community');
  const { thread, replies, areRepliesLoaded, isReconnecting } = liveThread;
  const { status, isRefreshing, refresh } = liveThread.remoteData;

  const header = thread && (
    <View style={styles.header}>
      <ThreadBadges thread={thread} />
      <Text variant="title" headingLevel={2} selectable>
        {thread.title}
      </Text>
      <PostHeader post={thread} onOpenOptions={onOpenOptions} />
      <PostBody post={thread} />
      <View aria-live="polite">
        <SectionHeading
          title={
            areRepliesLoaded ? t('post.replyCount', { count: replies.length }) : t('thread.replies')
          }
          trailing={<HelpLink />}
        />
      </View>
    </View>
  );

  const footer = (
    <LoadGate status={status} retrying={isRefreshing} onRetry={refresh}>
      {replies.length === 0 && <Text color="textMuted">{t('thread.firstReply')}</Text>}
      {isReconnecting && (
        <View style={styles.banner}>
          <Banner icon="cloud-offline" message={t('thread.reconnecting')} announce />
        </View>
      )}
    </LoadGate>
  );

  return (
    <PageList<Post>
      ref={listRef}
      data={replies}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <Card tone={item.authorRole === 'facilitator' ? 'accent' : 'sunken'} style={styles.reply}>
          <PostHeader post={item} onOpenOptions={onOpenOptions} />
          <PostBody post={item} />
        </Card>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      refreshing={isRefreshing}
      onRefresh={refresh}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.xs },
  reply: { gap: spacing.sm },
  banner: { paddingTop: spacing.md },
});
