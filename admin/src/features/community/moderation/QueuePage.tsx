import { Divider, Link, Stack, Typography } from '@mui/material';
import type { ModeratedPost } from '@stillpond/contract/routes/admin/threads';
import type { ReactElement } from 'react';
import { useListContext } from 'react-admin';
import { Link as RouterLink } from 'react-router';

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
          <div>
            <Typography variant="caption" color="textSecondary">
              {describeAudience(post)} · {getPostNoun(post) === 'thread' ? 'Thread' : 'Reply in'}
            </Typography>
            <Typography variant="h2" sx={{ overflowWrap: 'anywhere' }}>
              {post.threadTitle}
            </Typography>
            <Link component={RouterLink} to={getPostPath(post)} sx={{ fontWeight: 700 }}>
              Read it in its thread
            </Link>
          </div>
          <PostView post={post} />
        </Stack>
      ))}
    </Stack>
  );
}
