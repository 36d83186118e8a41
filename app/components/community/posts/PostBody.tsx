import type { Post } from '@stillpond/contract/records/community';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isThread } from '../../../utils/posts';
import { Banner } from '../../common/banner/Banner';
import { Text } from '../../common/text/Text';

/** Plain text: neither markup nor links are interpreted. */
export function PostBody({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation('community');

  return (
    <>
      <Text variant={isThread(post) ? 'reader' : 'body'} selectable>
        {post.body}
      </Text>
      {post.status === 'hidden' && (
        <Banner
          tone="accent"
          icon="time"
          title={t('post.awaitingReview')}
          message={t('post.awaitingReviewMessage')}
        />
      )}
    </>
  );
}
