import type { AdminCourse } from '@stillpond/contract/routes/admin/courses';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';

import { Badge } from '../../../components/Badge';
import { ListPage } from '../../../components/list/ListPage';
import { RecordLink } from '../../../components/list/RecordLink';
import { SearchFilter } from '../../../components/list/SearchFilter';
import { StarterLibraryCard } from '../starter/StarterLibraryCard';

const Column = DataTable.Col<AdminCourse>;

export function CourseListPage(): ReactElement {
  return (
    <ListPage
      title="Courses and weeks"
      subtitle="Each week’s theme, daily practice and worksheet"
      createLabel="New course"
      aboveList={<StarterLibraryCard />}
      sort={{ field: 'order', order: 'ASC' }}
      filters={<SearchFilter label="Search courses" />}
      empty={{
        title: 'No courses yet',
        message: 'Import the starter library, or plan a course of your own.',
      }}
    >
      <DataTable bulkActionButtons={false}>
        <Column
          source="name"
          label="Course"
          render={({ id, name, description }) => (
            <RecordLink to={`/courses/${id}`} detail={description}>
              {name}
            </RecordLink>
          )}
        />
        <Column
          source="weeks"
          label="Length"
          render={({ weeks }) => `${weeks} weeks`}
          cellSx={() => ({ whiteSpace: 'nowrap' })}
        />
        <Column label="Plan" render={(course) => <PlanBadge course={course} />} />
        <Column source="order" label="Position" />
      </DataTable>
    </ListPage>
  );
}

function PlanBadge({ course: { plan, weeks } }: { course: AdminCourse }): ReactElement {
  if (plan.length === weeks) {
    return <Badge tone="done">Every week planned</Badge>;
  }
  return <Badge>{`${plan.length} of ${weeks} weeks planned`}</Badge>;
}
