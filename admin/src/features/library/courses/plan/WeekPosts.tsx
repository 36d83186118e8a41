import EditRounded from '@mui/icons-material/EditRounded';
import { Button, Stack } from '@mui/material';
import { blogRoutes } from '@stillpond/contract/routes/admin/blog';
import type { ReactElement } from 'react';
import { RecordContextProvider } from 'react-admin';
import { Link, useParams } from 'react-router';

import { useRouteQuery } from '../../../../api/routeHooks';
import { ErrorAlert } from '../../../../components/ErrorAlert';
import { RecordLink } from '../../../../components/list/RecordLink';
import { PublishBadge } from '../../../../components/PublishBadge';

/** Links to the blog posts of one week of the course that is being edited. */
export function WeekPosts({ week }: { week: number }): ReactElement {
  const { id: courseId = '' } = useParams();
  const backLink = { to: `/courses/${courseId}?week=${week}`, label: `Week ${week}` };
  const { data: posts, error } = useRouteQuery(blogRoutes.list, { query: { courseId, week } });
  return (
    <Stack spacing={1} sx={{ alignItems: 'start', minHeight: 24 }}>
      <ErrorAlert error={error} />
      {posts?.items.map((post) => (
        <Stack key={post.id} direction="row" spacing={1.5} sx={{ alignItems: 'center' }}>
          <RecordContextProvider value={post}>
            <PublishBadge />
          </RecordContextProvider>
          <RecordLink to={`/blog/${post.id}`} state={{ backLink }}>
            {post.title}
          </RecordLink>
        </Stack>
      ))}
      {posts?.total === 0 && (
        <Button
          component={Link}
          to="/blog/create"
          state={{ backLink, record: { courseId, week } }}
          size="small"
          startIcon={<EditRounded />}
        >
          Write the post for week {week}
        </Button>
      )}
    </Stack>
  );
}
