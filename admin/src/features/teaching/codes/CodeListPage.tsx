import { Typography } from '@mui/material';
import type { AdminCode } from '@stillpond/contract/routes/admin/codes';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';

import { createChoices } from '../../../components/choices';
import { RecordLink } from '../../../components/list/RecordLink';
import { SearchFilter } from '../../../components/list/SearchFilter';
import { SelectFilter } from '../../../components/list/SelectFilter';
import { formatCount } from '../../../utils/format';
import { CourseFilter } from '../../library/courses/courseInputs';
import { useCourseNames } from '../../library/courses/useCourses';
import { GroupFilter } from '../groups/groupInputs';
import { TabbedListPage } from '../TabbedListPage';
import { CodeStatusBadge } from './CodeStatusBadge';

const Column = DataTable.Col<AdminCode>;
const ACTIVE_CHOICES = createChoices({ true: 'Not revoked', false: 'Revoked' });

export function CodeListPage(): ReactElement {
  const getCourseNames = useCourseNames();
  return (
    <TabbedListPage
      subtitle="Each group has a code. A code without a group suits people who practise on their own."
      createLabel="New code"
      sort={{ field: 'createdAt', order: 'DESC' }}
      filters={
        <>
          <SearchFilter label="Search codes" />
          <GroupFilter />
          <CourseFilter />
          <SelectFilter
            source="active"
            label="Status"
            emptyLabel="Any status"
            choices={ACTIVE_CHOICES}
          />
        </>
      }
      empty={{
        title: 'No codes yet',
        message:
          'A code opens the app. Make a group and it comes with one, or make a code by itself.',
      }}
    >
      <DataTable bulkActionButtons={false}>
        <Column
          source="code"
          label="Code"
          render={({ id, code, courseIds }) => (
            <RecordLink to={`/codes/${id}`} detail={getCourseNames(courseIds)}>
              {code}
            </RecordLink>
          )}
        />
        <Column
          source="groupName"
          label="For"
          sx={{ overflowWrap: 'anywhere' }}
          render={({ groupName, label }) =>
            [groupName, label].filter(Boolean).join(': ') || 'No group'
          }
        />
        <Column source="peopleCount" label="People" />
        <Column label="Status" render={(code) => <StatusCell code={code} />} />
      </DataTable>
    </TabbedListPage>
  );
}

function StatusCell({ code: { status, uses, maxUses } }: { code: AdminCode }): ReactElement {
  return (
    <>
      <CodeStatusBadge status={status} />
      {status === 'open' && maxUses !== null && (
        <Typography variant="caption" component="div" color="textSecondary" noWrap>
          {formatCount(maxUses - uses, 'place')} left
        </Typography>
      )}
    </>
  );
}
