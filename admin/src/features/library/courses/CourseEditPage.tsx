import { LIMITS } from '@stillpond/contract/limits';
import { type AdminCourse, courseRoutes } from '@stillpond/contract/routes/admin/courses';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';

import type { ConflictFields } from '../../../components/form/conflict/conflictFields';
import { EditPage } from '../../../components/form/EditPage';
import { CourseDetailsCard } from './CourseDetailsCard';
import { PlanCard } from './plan/PlanCard';
import { WeekSummary } from './plan/WeekSummary';

/** With an entry for each week, two people can edit different weeks without a conflict. */
const CONFLICT_FIELDS: ConflictFields<AdminCourse> = Object.fromEntries(
  range(LIMITS.courseWeeks.max).map((index) => [
    `plan.${index}`,
    {
      label: `Week ${index + 1}`,
      render: ({ plan }: AdminCourse) => <WeekSummary week={plan[index]} />,
    },
  ]),
);

export function CourseEditPage(): ReactElement {
  return (
    <EditPage<AdminCourse>
      getTitle={({ name }) => name}
      listLabel="Courses and weeks"
      schema={courseRoutes.create.body}
      conflictFields={CONFLICT_FIELDS}
      getSavedPath={(id) => `/courses/${id}`}
      deleteLabel="Delete the course"
      deleteMessage="Its weekly plan will be deleted. Tracks and readings that other courses share will stay, and people keep their practice history."
    >
      <PlanCard />
      <CourseDetailsCard />
    </EditPage>
  );
}
