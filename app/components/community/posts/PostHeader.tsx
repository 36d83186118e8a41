import type { Post } from '@stillpond/contract/records/community';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/spacing';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';
import { useToday } from '../../../hooks/useToday';
import { useSessionStore } from '../../../stores/sessionStore';
import { formatPostTime, getAuthorName } from '../../../utils/posts';
import { Badge } from '../../common/badge/Badge';
import { IconButton } from '../../common/buttons/IconButton';
import { Text } from '../../common/text/Text';
import { Avatar } from './Avatar';

interface PostHeaderProps {
  post: Post;
  onOpenOptions?: (post: Post) => void;
}

export function PostHeader({ post, onOpenOptions }: PostHeaderProps): ReactElement {
  const { t } = useTranslation('community');
  const isTextLarge = useIsTextLarge();
  const isOwn = useSessionStore(({ member }) => member?.id === post.authorId);
  const name = getAuthorName(post);
  const time = formatPostTime(post.createdAt, useToday());

  return (
    <View style={styles.header}>
      {!isTextLarge && <Avatar post={post} />}
      <View style={styles.details}>
        <View style={styles.author}>
          <Text variant="smallStrong" style={styles.name}>
            {isOwn ? t('post.ownName', { name }) : name}
          </Text>
          {post.authorRole === 'facilitator' && (
            <Badge label={t('post.facilitator')} tone="strong" />
          )}
        </View>
        <Text variant="caption" color="textMuted">
          {post.editedAt === null ? time : t('post.edited', { time })}
        </Text>
      </View>
      {onOpenOptions && (
        <View style={styles.options}>
          <IconButton
            icon="ellipsis-horizontal"
            iconSize={20}
            color="textMuted"
            label={isOwn ? t('options.ownLabel') : t('options.otherLabel', { name })}
            onPress={() => onOpenOptions(post)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  details: { flex: 1 },
  author: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { maxWidth: '100%' },
  options: { marginRight: -spacing.sm, marginVertical: -spacing.xs },
});
