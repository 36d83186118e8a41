import type { AdminBlogPost } from '@stillpond/contract/routes/admin/blog';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';

import { ListPage } from '../../../components/list/ListPage';
import { RecordLink } from '../../../components/list/RecordLink';
import { SearchFilter } from '../../../components/list/SearchFilter';
import { SelectFilter } from '../../../components/list/SelectFilter';
import { StatusFilter } from '../../../components/list/StatusFilter';
import { CourseFilter } from '../courses/courseInputs';
import { useCourseNames } from '../courses/useCourses';
import { LibraryTable, RECENTLY_CHANGED_FIRST } from '../LibraryTable';
import { createWeekChoices } from '../WeekInput';

const Column = DataTable.Col<AdminBlogPost>;

export function BlogListPage(): ReactElement {
  const getCourseNames = useCourseNames();
  return (
    <ListPage
      title="Blog posts"
      subtitle="A post for each week, with practices to tick off"
      createLabel="New post"
      sort={RECENTLY_CHANGED_FIRST}
      filters={
        <>
          <SearchFilter label="Search posts" />
          <CourseFilter />
          <SelectFilter
            source="week"
            label="Week"
            emptyLabel="Any week"
            choices={createWeekChoices()}
          />
          <StatusFilter />
        </>
      }
      empty={{
        title: 'No posts yet',
        message: 'A weekly post tells people what to practise, and why.',
      }}
    >
      <LibraryTable>
        <Column
          source="title"
          label="Title"
          render={({ id, title, courseId }) => (
            <RecordLink to={`/blog/${id}`} detail={getCourseNames([courseId])}>
              {title}
            </RecordLink>
          )}
        />
        <Column source="week" label="Week" />
      </LibraryTable>
    </ListPage>
  );
}
