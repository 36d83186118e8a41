import { Box, Stack, Typography } from '@mui/material';
import type { ModeratedPost } from '@stillpond/contract/routes/admin/threads';
import type { ReactElement } from 'react';

import { Badge } from '../../../components/Badge';
import { formatInstant } from '../../../utils/format';
import { PlainText } from '../PlainText';
import { FlagDetails } from './FlagDetails';
import { PostActions } from './PostActions';

interface PostViewProps {
  post: ModeratedPost;
  onRemoved?: () => void;
}

/** A thread or a reply, with its open reports and what a facilitator can do about it. */
export function PostView({ post, onRemoved }: PostViewProps): ReactElement {
  const isFlagged = post.flaggedAt !== null;
  const actions = <PostActions post={post} onRemoved={onRemoved} />;
  return (
    <Stack component="article" aria-label={`Post by ${post.authorName}`} spacing={1.25}>
      <Stack direction="row" spacing={1} sx={{ flexWrap: 'wrap', alignItems: 'center' }}>
        <Typography component="bdi" sx={{ fontWeight: 700, overflowWrap: 'anywhere' }}>
          {post.authorName}
        </Typography>
        {post.authorRole === 'facilitator' && <Badge tone="solid">Facilitator</Badge>}
        {post.authorSuspended && <Badge tone="danger">Suspended</Badge>}
        <Typography variant="caption" color="textSecondary">
          {formatInstant(post.createdAt)}
          {post.editedAt && ' · Edited'}
        </Typography>
        {!isFlagged && <Box sx={{ ml: 'auto', my: -1 }}>{actions}</Box>}
      </Stack>
      <PlainText>{post.body}</PlainText>
      {isFlagged && <FlagDetails post={post} />}
      {isFlagged && actions}
    </Stack>
  );
}
