import type { InboxMessage } from '@stillpond/contract/routes/admin/inbox';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';

import { Badge } from '../../../components/Badge';
import { createChoices } from '../../../components/choices';
import { ListCard } from '../../../components/list/ListCard';
import { RecordLink } from '../../../components/list/RecordLink';
import { SearchFilter } from '../../../components/list/SearchFilter';
import { SelectFilter } from '../../../components/list/SelectFilter';
import { TimeAgo } from '../../../components/list/TimeAgo';
import { Page } from '../../../components/Page';
import { PageTabs } from '../../../components/PageTabs';
import { CATEGORY_LABELS, describeSender, getMessageExcerpt } from './describeMessage';

const Column = DataTable.Col<InboxMessage>;

const TAB_LABELS = { '/inbox': 'Open', '/inbox/answered': 'Answered', '/inbox/closed': 'Closed' };

const EMPTY_STATES = {
  open: { title: 'Nothing is waiting', message: 'We will e-mail you when someone writes.' },
  answered: { title: 'No answered messages', message: 'A message moves here when you answer it.' },
  closed: { title: 'No closed messages', message: 'Close a message when it needs nothing more.' },
};

export function InboxPage({ status }: Pick<InboxMessage, 'status'>): ReactElement {
  const isOpen = status === 'open';
  return (
    <Page title="Inbox" subtitle="What participants send through Contact">
      <PageTabs
        label="Status"
        labelsByPath={TAB_LABELS}
        currentPath={isOpen ? '/inbox' : `/inbox/${status}`}
      />
      <ListCard
        key={status}
        resource="inbox"
        filter={{ status }}
        sort={{ field: 'createdAt', order: isOpen ? 'ASC' : 'DESC' }}
        filters={
          <>
            <SearchFilter label="Search messages" />
            <SelectFilter
              source="category"
              label="Kind"
              emptyLabel="Any kind"
              choices={createChoices(CATEGORY_LABELS)}
            />
          </>
        }
        empty={EMPTY_STATES[status]}
      >
        <DataTable bulkActionButtons={false}>
          <Column
            label="Message"
            render={(message) => (
              <RecordLink to={`/inbox/${message.id}`} detail={describeSender(message)}>
                {getMessageExcerpt(message)}
              </RecordLink>
            )}
          />
          <Column
            label="Kind"
            render={({ category }) => <Badge>{CATEGORY_LABELS[category]}</Badge>}
          />
          <Column
            source="createdAt"
            label="Received"
            render={({ createdAt }) => <TimeAgo instant={createdAt} />}
          />
        </DataTable>
      </ListCard>
    </Page>
  );
}
