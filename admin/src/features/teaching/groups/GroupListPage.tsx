import type { AdminGroup } from '@stillpond/contract/routes/admin/groups';
import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';

import { Badge } from '../../../components/Badge';
import { RecordLink } from '../../../components/list/RecordLink';
import { SearchFilter } from '../../../components/list/SearchFilter';
import { formatDay } from '../../../utils/format';
import { CourseFilter } from '../../library/courses/courseInputs';
import { TabbedListPage } from '../TabbedListPage';
import { describeClassTime, describeProgress, getGroupPosition } from './describeGroup';
import { getGroupPath } from './useGroups';

const Column = DataTable.Col<AdminGroup>;
const NO_WRAP = { whiteSpace: 'nowrap' };

export function GroupListPage(): ReactElement {
  return (
    <TabbedListPage
      subtitle="A group is the people who take a course together"
      createLabel="New group"
      sort={{ field: 'startDate', order: 'DESC' }}
      filters={
        <>
          <SearchFilter label="Search groups" />
          <CourseFilter />
        </>
      }
      empty={{
        title: 'No groups yet',
        message: 'One short form makes a group, its classes and an invitation to print.',
      }}
    >
      <DataTable bulkActionButtons={false}>
        <Column
          source="name"
          label="Name"
          render={(group) => (
            <RecordLink
              to={getGroupPath(group.id)}
              detail={`${group.courseName} · ${describeClassTime(group)}`}
            >
              {group.name}
            </RecordLink>
          )}
        />
        <Column label="Code" sx={NO_WRAP} render={({ code }) => code ?? 'None'} />
        <Column source="peopleCount" label="People" />
        <Column
          source="startDate"
          label="First class"
          sx={NO_WRAP}
          render={({ startDate }) => formatDay(startDate)}
        />
        <Column label="Status" render={(group) => <ProgressBadge group={group} />} />
      </DataTable>
    </TabbedListPage>
  );
}

function ProgressBadge({ group }: { group: AdminGroup }): ReactElement {
  const { phase } = getGroupPosition(group);
  if (phase === 'before') {
    return <Badge>Coming up</Badge>;
  }
  if (phase === 'break') {
    return <Badge>On a break</Badge>;
  }
  return (
    <Badge tone={phase === 'after' ? 'neutral' : 'done'}>
      {upperFirst(describeProgress(group))}
    </Badge>
  );
}
