import type { FlashListRef } from '@shopify/flash-list';
import type { Post, Reply } from '@stillpond/contract/records/community';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { RefreshIconButton } from '../../../components/common/buttons/RefreshIconButton';
import { PageScroll } from '../../../components/common/layout/PageScroll';
import { Subpage } from '../../../components/common/layout/Subpage';
import { EmptyState } from '../../../components/common/states/EmptyState';
import { PostSheet } from '../../../components/community/thread/PostSheet';
import { ReplyComposer } from '../../../components/community/thread/ReplyComposer';
import { ThreadView } from '../../../components/community/thread/ThreadView';
import { useLiveThread } from '../../../hooks/community/useLiveThread';
import { usePostSheet } from '../../../hooks/community/usePostSheet';
import { runInBackground } from '../../../services/crashService';
import type { RootScreenProps } from '../../../types/navigation/root';

/** Scrolls twice, because the first offset rests on estimated row heights. */
async function scrollToRow(list: FlashListRef<Post>, index: number): Promise<void> {
  await list.scrollToIndex({ index, animated: false });
  await list.scrollToIndex({ index, animated: false });
}

export function ThreadScreen({ route, navigation }: RootScreenProps<'Thread'>): ReactElement {
  const { t } = useTranslation('community');
  const { threadId } = route.params;
  const liveThread = useLiveThread(threadId);
  const { store, replies, remoteData } = liveThread;
  const listRef = useRef<FlashListRef<Post>>(null);
  const { selectedPost, openSheet, closeSheet } = usePostSheet();
  const [sentReplyId, setSentReplyId] = useState<string | null>(null);

  useEffect(() => {
    const index = store.getState().replies.findIndex(({ id }) => id === sentReplyId);
    if (listRef.current && index >= 0) {
      runInBackground(scrollToRow(listRef.current, index), 'scrollToRow');
    }
  }, [store, sentReplyId]);

  function showSentReply(reply: Reply): void {
    store.applyEvent({ type: 'replySaved', reply });
    setSentReplyId(reply.id);
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(
      t(reply.status === 'hidden' ? 'held' : 'thread.sent'),
    );
  }

  if (liveThread.isUnavailable) {
    return (
      <Subpage title={t('thread.title')}>
        <PageScroll>
          <EmptyState
            title={t('thread.removedTitle')}
            message={t('thread.removedMessage')}
            action={{ label: t('thread.backToFeed'), onPress: () => navigation.goBack() }}
          />
        </PageScroll>
      </Subpage>
    );
  }
  return (
    <Subpage
      title={t('thread.title')}
      action={
        <RefreshIconButton refreshing={remoteData.isRefreshing} onRefresh={remoteData.refresh} />
      }
      footer={<ReplyComposer threadId={threadId} replies={replies} onSent={showSentReply} />}
    >
      <ThreadView liveThread={liveThread} listRef={listRef} onOpenOptions={openSheet} />
      {selectedPost && <PostSheet post={selectedPost} store={store} onClose={closeSheet} />}
    </Subpage>
  );
}
