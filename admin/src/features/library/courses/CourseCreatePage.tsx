import { LIMITS } from '@stillpond/contract/limits';
import { courseRoutes } from '@stillpond/contract/routes/admin/courses';
import type { ReactElement } from 'react';

import { CreatePage } from '../../../components/form/CreatePage';
import { CourseDetailsCard } from './CourseDetailsCard';

export function CourseCreatePage(): ReactElement {
  return (
    <CreatePage
      title="New course"
      listLabel="Courses and weeks"
      schema={courseRoutes.create.body}
      defaultValues={{ weeks: LIMITS.courseWeeks.max, order: 1, description: '' }}
      saveLabel="Save and plan the weeks"
      getSavedPath={(id) => `/courses/${id}`}
    >
      <CourseDetailsCard />
    </CreatePage>
  );
}
