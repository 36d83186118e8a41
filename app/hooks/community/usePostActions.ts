import { useNavigation } from '@react-navigation/native';
import type { Post } from '@stillpond/contract/records/community';
import { useTranslation } from 'react-i18next';

import { deletePost } from '../../services/communityService';
import { blockMember, removeFeedThread } from '../../stores/community/feedStore';
import type { ThreadStore } from '../../stores/community/threadStore';
import { isThread } from '../../utils/posts';
import { type AsyncAction, useAsyncAction } from '../useAsyncAction';
import { useConfirm } from '../useConfirm';
import type { CloseSheet } from './usePostSheet';

interface PostActions {
  deletion: AsyncAction;
  blocking: AsyncAction<[authorId: string]>;
}

/** Each action asks first, and leaves the screen if it takes the open thread away. */
export function usePostActions(post: Post, store: ThreadStore, onDone: CloseSheet): PostActions {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const confirm = useConfirm();

  function removePosts(isRemoved: (post: Post) => boolean): void {
    const { thread, replies } = store.getState();
    for (const { id } of replies.filter(isRemoved)) {
      store.applyEvent({ type: 'replyRemoved', replyId: id });
    }
    // `thread` is already undefined if the socket reported its deletion first.
    if ((!thread || isRemoved(thread)) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const deletion = useAsyncAction('deletePost', async () => {
    const type = isThread(post) ? 'thread' : 'reply';
    const isConfirmed = await confirm({
      title: t(`deletion.${type}Title`),
      message: t(`deletion.${type}Message`),
      confirmLabel: t(`deletion.${type}Confirm`),
      destructive: true,
    });
    if (isConfirmed) {
      await deletePost(post);
      removeFeedThread(post.id);
      removePosts(({ id }) => id === post.id);
      onDone(t('deletion.done'));
    }
  });

  const blocking = useAsyncAction('blockMember', async (blockedId: string) => {
    const name = post.authorName;
    const isConfirmed = await confirm({
      title: t('blocking.confirmTitle', { name }),
      message: t('blocking.confirmMessage'),
      confirmLabel: t('blocking.confirm'),
      destructive: true,
    });
    if (isConfirmed) {
      await blockMember(blockedId);
      removePosts(({ authorId }) => authorId === blockedId);
      onDone(t('blocking.done', { name }));
    }
  });

  return { deletion, blocking };
}
