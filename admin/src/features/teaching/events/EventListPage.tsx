import { Button, Tab, Tabs } from '@mui/material';
import type { AdminEvent, EventPeriod } from '@stillpond/contract/routes/admin/events';
import { type ReactElement, useState } from 'react';
import { DataTable } from 'react-admin';
import { Link, useSearchParams } from 'react-router';

import { ListCard, type ListCardProps } from '../../../components/list/ListCard';
import { RecordLink } from '../../../components/list/RecordLink';
import { SearchFilter } from '../../../components/list/SearchFilter';
import { StatusFilter } from '../../../components/list/StatusFilter';
import { Page } from '../../../components/Page';
import { PublishBadge } from '../../../components/PublishBadge';
import { formatInstant } from '../../../utils/format';
import { GroupFilter } from '../groups/groupInputs';

const Column = DataTable.Col<AdminEvent>;

const LIST_PROPS: Record<EventPeriod, Pick<ListCardProps, 'sort' | 'empty'>> = {
  upcoming: {
    sort: { field: 'startsAt', order: 'ASC' },
    empty: {
      title: 'Nothing coming up',
      message:
        'A group’s classes appear here by themselves. You could add a day of practice or a reunion.',
    },
  },
  past: {
    sort: { field: 'startsAt', order: 'DESC' },
    empty: { title: 'No past events', message: 'Events move here once they have ended.' },
  },
};

export function EventListPage(): ReactElement {
  const [period, setPeriod] = useState<EventPeriod>('upcoming');
  const [, setSearchParams] = useSearchParams();

  function changePeriod(nextPeriod: EventPeriod): void {
    // The list keeps its page and sort order in the URL.
    setSearchParams({}, { replace: true });
    setPeriod(nextPeriod);
  }

  return (
    <Page
      title="Events"
      subtitle="Times are in this computer’s time zone. The app shows them in each phone’s."
      actions={
        <Button component={Link} to="/events/create" variant="contained">
          New event
        </Button>
      }
    >
      <Tabs
        value={period}
        aria-label="Period"
        onChange={(_event, value: EventPeriod) => changePeriod(value)}
      >
        <Tab value="upcoming" label="Coming up" />
        <Tab value="past" label="Past" />
      </Tabs>
      <ListCard
        key={period}
        {...LIST_PROPS[period]}
        filter={{ period }}
        filters={
          <>
            <SearchFilter label="Search events" />
            <GroupFilter />
            <StatusFilter />
          </>
        }
      >
        <EventTable />
      </ListCard>
    </Page>
  );
}

function EventTable(): ReactElement {
  return (
    <DataTable bulkActionButtons={false}>
      <Column
        source="title"
        label="Title"
        sx={{ width: '32%' }}
        render={({ id, title, location, url }) => (
          <RecordLink to={`/events/${id}`} detail={location ?? (url && 'Online')}>
            {title}
          </RecordLink>
        )}
      />
      <Column
        source="startsAt"
        label="Starts"
        sx={{ whiteSpace: 'nowrap' }}
        render={({ startsAt }) => formatInstant(startsAt)}
      />
      <Column
        source="groupName"
        label="For"
        sx={{ overflowWrap: 'anywhere' }}
        render={({ groupName }) => groupName ?? 'Everyone'}
      />
      <Column label="Status" field={PublishBadge} />
    </DataTable>
  );
}
