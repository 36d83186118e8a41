import type { AdminReading } from '@stillpond/contract/routes/admin/readings';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';

import { ListPage } from '../../../components/list/ListPage';
import { RecordLink } from '../../../components/list/RecordLink';
import { SearchFilter } from '../../../components/list/SearchFilter';
import { StatusFilter } from '../../../components/list/StatusFilter';
import { CourseFilter } from '../courses/courseInputs';
import { useCourseNames } from '../courses/useCourses';
import { LibraryTable, RECENTLY_CHANGED_FIRST } from '../LibraryTable';

const Column = DataTable.Col<AdminReading>;

export function ReadingListPage(): ReactElement {
  const getCourseNames = useCourseNames();
  return (
    <ListPage
      title="Readings"
      subtitle="Longer pieces that people find by topic"
      createLabel="New reading"
      sort={RECENTLY_CHANGED_FIRST}
      filters={
        <>
          <SearchFilter label="Search readings" />
          <CourseFilter />
          <StatusFilter />
        </>
      }
      empty={{
        title: 'No readings yet',
        message: 'A page or two on one topic, such as stress or awareness, is a good start.',
      }}
    >
      <LibraryTable>
        <Column
          source="title"
          label="Title"
          render={({ id, title, courseIds }) => (
            <RecordLink to={`/readings/${id}`} detail={getCourseNames(courseIds)}>
              {title}
            </RecordLink>
          )}
        />
        <Column source="topic" label="Topic" />
        <Column source="week" label="Week" render={({ week }) => week ?? 'Any'} />
      </LibraryTable>
    </ListPage>
  );
}
