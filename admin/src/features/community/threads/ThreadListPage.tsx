import { Stack } from '@mui/material';
import type { ModeratedPost } from '@stillpond/contract/routes/admin/threads';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';

import { Badge } from '../../../components/Badge';
import { DialogButton } from '../../../components/DialogButton';
import { ListPage } from '../../../components/list/ListPage';
import { RecordLink } from '../../../components/list/RecordLink';
import { SearchFilter } from '../../../components/list/SearchFilter';
import { TimeAgo } from '../../../components/list/TimeAgo';
import { GroupFilter } from '../../teaching/groups/groupInputs';
import { describeAudience } from '../posts/describePost';
import { NewThreadDialog } from './NewThreadDialog';

const Column = DataTable.Col<ModeratedPost>;

export function ThreadListPage(): ReactElement {
  return (
    <ListPage
      title="Community"
      subtitle="Every thread, in the order that members see them"
      actions={
        <DialogButton
          variant="contained"
          renderDialog={(close) => <NewThreadDialog onClose={close} />}
        >
          New thread
        </DialogButton>
      }
      sort={{ field: 'position', order: 'DESC' }}
      filters={
        <>
          <SearchFilter label="Search threads" />
          <GroupFilter />
        </>
      }
      empty={{
        title: 'No threads yet',
        message: 'A pinned welcome from you makes it easier for others to begin.',
      }}
    >
      <DataTable bulkActionButtons={false}>
        <Column
          label="Thread"
          render={({ id, threadTitle, authorName }) => (
            <RecordLink to={`/threads/${id}`} detail={authorName}>
              {threadTitle}
            </RecordLink>
          )}
        />
        <Column label="For" render={describeAudience} />
        <Column label="Replies" render={({ replyCount }) => replyCount} />
        <Column label="Started" render={({ createdAt }) => <TimeAgo instant={createdAt} />} />
        <Column
          label="Status"
          render={({ pinned, status }) => (
            <Stack direction="row" spacing={0.5}>
              {pinned && <Badge>Pinned</Badge>}
              {status === 'hidden' && <Badge tone="danger">Hidden</Badge>}
            </Stack>
          )}
        />
      </DataTable>
    </ListPage>
  );
}
