import { Divider, Stack } from '@mui/material';
import { type ModeratedPost, staffThreadRoutes } from '@stillpond/contract/routes/admin/threads';
import type { ReactElement } from 'react';
import { useNavigate, useParams, useSearchParams } from 'react-router';

import { useRouteQuery } from '../../../api/routeHooks';
import { sendRequest } from '../../../api/sendRequest';
import { SKIP_UNSAVED_WARNING } from '../../../components/form/UnsavedWorkGuard';
import { Page } from '../../../components/Page';
import { QueryResult } from '../../../components/QueryResult';
import { SectionCard } from '../../../components/SectionCard';
import { formatCount } from '../../../utils/format';
import { ActionButton } from '../ActionButton';
import { PostView } from '../posts/PostView';
import { ReplyForm } from './ReplyForm';

const QUERY_OPTIONS = { refetchInterval: 15_000 };

export function ThreadPage(): ReactElement {
  const { id = '' } = useParams();
  const navigate = useNavigate();
  const query = useRouteQuery(staffThreadRoutes.get, { params: { id } }, QUERY_OPTIONS);
  const thread = query.data?.thread;
  return (
    <Page
      title={thread?.threadTitle ?? 'Thread'}
      subtitle={thread && `For ${thread.groupName ?? 'everyone'}`}
      backLink={{ to: '/threads', label: 'Community' }}
      actions={thread && <PinButton thread={thread} />}
    >
      <QueryResult query={query}>
        {(data) => (
          <>
            <SectionCard>
              <PostView
                post={data.thread}
                onRemoved={() => void navigate('/threads', SKIP_UNSAVED_WARNING)}
              />
            </SectionCard>
            {data.replies.length > 0 && <RepliesCard replies={data.replies} />}
            <ReplyForm key={id} threadId={id} />
          </>
        )}
      </QueryResult>
    </Page>
  );
}

function RepliesCard({ replies }: { replies: ModeratedPost[] }): ReactElement {
  const [searchParams] = useSearchParams();
  const linkedPostId = searchParams.get('post');
  return (
    <SectionCard title={formatCount(replies.length, 'reply', 'replies')}>
      <Stack spacing={2.25} divider={<Divider />}>
        {replies.map((reply) => (
          <div key={reply.id} ref={reply.id === linkedPostId ? scrollIntoView : undefined}>
            <PostView post={reply} />
          </div>
        ))}
      </Stack>
    </SectionCard>
  );
}

function PinButton({ thread: { id, pinned } }: { thread: ModeratedPost }): ReactElement {
  return (
    <ActionButton
      variant="outlined"
      doneMessage={pinned ? 'Unpinned.' : 'Pinned to the top of the feed.'}
      onAction={() =>
        sendRequest(staffThreadRoutes.setPinned, { params: { id }, body: { pinned: !pinned } })
      }
    >
      {pinned ? 'Unpin' : 'Pin to the top'}
    </ActionButton>
  );
}

function scrollIntoView(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'center' });
}
