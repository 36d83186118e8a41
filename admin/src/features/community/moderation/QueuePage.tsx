import { Box, Button, Divider, Stack, Typography } from '@mui/material';
import type { ModeratedPost } from '@stillpond/contract/routes/admin/threads';
import type { ReactElement } from 'react';
import { useListContext } from 'react-admin';
import { Link } from 'react-router';

import { ListCard } from '../../../components/list/ListCard';
import { describeAudience, getPostNoun, getPostPath } from '../posts/describePost';
import { PostView } from '../posts/PostView';
import { ModerationPage } from './ModerationPage';

export function QueuePage(): ReactElement {
  return (
    <ModerationPage path="/reports" subtitle="Reported and held posts, the longest waiting first">
      <ListCard
        sort={{ field: 'flaggedAt', order: 'ASC' }}
        empty={{
          title: 'Nothing to review',
          message: 'A post appears here when a member reports it, or when the word list holds it.',
        }}
      >
        <QueueItems />
      </ListCard>
    </ModerationPage>
  );
}

function QueueItems(): ReactElement {
  const { data: posts = [] } = useListContext<ModeratedPost>();
  return (
    <Stack spacing={2.5} divider={<Divider />} sx={{ p: 0.5 }}>
      {posts.map((post) => (
        <Stack key={post.id} spacing={1.25}>
          <ThreadContext post={post} />
          <PostView post={post} />
        </Stack>
      ))}
    </Stack>
  );
}

function ThreadContext({ post }: { post: ModeratedPost }): ReactElement {
  return (
    <Stack direction="row" spacing={1.5} sx={{ flexWrap: 'wrap', alignItems: 'start' }}>
      <Box sx={{ flex: '1 1 280px', minWidth: 0, overflowWrap: 'anywhere' }}>
        <Typography variant="caption" color="textSecondary">
          {describeAudience(post)} · {getPostNoun(post) === 'thread' ? 'Thread' : 'Reply in'}
        </Typography>
        <Typography variant="h2">{post.threadTitle}</Typography>
        {post.threadExcerpt && (
          <Typography variant="body2" color="textSecondary" sx={{ maxWidth: '75ch' }}>
            {post.threadExcerpt}
          </Typography>
        )}
      </Box>
      <Button component={Link} to={getPostPath(post)} size="small">
        Read the whole thread
      </Button>
    </Stack>
  );
}
