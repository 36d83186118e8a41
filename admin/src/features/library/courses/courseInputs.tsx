import { Alert, Button, Link } from '@mui/material';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { CheckboxGroupInput, SelectInput } from 'react-admin';
import { Link as RouterLink } from 'react-router';

import { SelectFilter } from '../../../components/list/SelectFilter';
import { useCourses } from './useCourses';

/** Edits `courseId`. */
export function CourseInput(): ReactElement {
  const courses = useCourses();
  if (!courses.data?.length) {
    return <MissingCourses query={courses} />;
  }
  return (
    <SelectInput
      source="courseId"
      label="Course"
      choices={courses.data}
      translateChoice={false}
      isRequired
    />
  );
}

/** Edits `courseIds`. */
export function CoursesInput({ helperText }: { helperText?: string }): ReactElement {
  const courses = useCourses();
  if (!courses.data?.length) {
    return <MissingCourses query={courses} />;
  }
  return (
    <CheckboxGroupInput
      source="courseIds"
      label="Courses"
      choices={courses.data}
      translateChoice={false}
      helperText={helperText}
    />
  );
}

export function CourseFilter(): ReactElement {
  const { data: courses = [] } = useCourses();
  return (
    <SelectFilter source="courseId" label="Course" emptyLabel="Any course" choices={courses} />
  );
}

function MissingCourses({ query }: { query: UseQueryResult }): ReactElement {
  const { isPending, isError, refetch } = query;
  if (isPending) {
    return <div />;
  }
  if (isError) {
    return (
      <Alert severity="error" action={<Button onClick={() => void refetch()}>Try again</Button>}>
        The courses did not load.
      </Alert>
    );
  }
  return (
    <Alert severity="info">
      This needs a course, and there is none yet.{' '}
      <Link component={RouterLink} to="/courses" target="_blank">
        Add one in a new tab
      </Link>
      , then come back.
    </Alert>
  );
}
