import type { AdminNotice } from '@stillpond/contract/routes/admin/notices';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';

import { RecordLink } from '../../../components/list/RecordLink';
import { SearchFilter } from '../../../components/list/SearchFilter';
import { StatusFilter } from '../../../components/list/StatusFilter';
import { formatDay } from '../../../utils/format';
import { GroupFilter } from '../groups/groupInputs';
import { TabbedListPage } from '../TabbedListPage';
import { NoticeBadge } from './NoticeBadge';

const Column = DataTable.Col<AdminNotice>;

export function NoticeListPage(): ReactElement {
  return (
    <TabbedListPage
      subtitle="A notice shows on the Home screen of everyone in a group"
      createLabel="New notice"
      sort={{ field: 'showUntil', order: 'DESC' }}
      filters={
        <>
          <SearchFilter label="Search notices" />
          <GroupFilter />
          <StatusFilter />
        </>
      }
      empty={{
        title: 'No notices yet',
        message: 'Tell a group that a class has moved, or give them a handout.',
      }}
    >
      <DataTable bulkActionButtons={false}>
        <Column
          label="Notice"
          render={({ id, title, handoutKey }) => (
            <RecordLink to={`/notices/${id}`} detail={handoutKey && 'With a handout'}>
              {title}
            </RecordLink>
          )}
        />
        <Column source="groupName" label="Group" />
        <Column
          source="showUntil"
          label="Shown until"
          sx={{ whiteSpace: 'nowrap' }}
          render={({ showUntil }) => formatDay(showUntil)}
        />
        <Column label="Status" render={(notice) => <NoticeBadge notice={notice} />} />
      </DataTable>
    </TabbedListPage>
  );
}
