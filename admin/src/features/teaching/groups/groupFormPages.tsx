import type { Day } from '@stillpond/contract/fields';
import {
  type AdminGroup,
  DEFAULT_CLASS_MINUTES,
  type GroupInput,
  groupRoutes,
} from '@stillpond/contract/routes/admin/groups';
import { getLastClassDay } from '@stillpond/contract/rules/classSchedule';
import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getLocalDay,
} from '@stillpond/contract/rules/days';
import { type ReactElement, useState } from 'react';

import { sendRequest } from '../../../api/sendRequest';
import { EditPage } from '../../../components/form/EditPage';
import { PageForm } from '../../../components/form/PageForm';
import { useFinishEditing } from '../../../components/form/useFinishEditing';
import { Page } from '../../../components/Page';
import { QueryResult } from '../../../components/QueryResult';
import { useCourses } from '../../library/courses/useCourses';
import { GroupFields } from './GroupFields';
import { getGroupPath, useRouteGroup } from './useGroups';

const BACK_LINK = { to: '/groups', label: 'Groups' };

const NEW_GROUP_DEFAULTS: Partial<GroupInput> = {
  classTime: '18:30',
  classMinutes: DEFAULT_CLASS_MINUTES,
  timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  breaks: [],
};

export function GroupCreatePage(): ReactElement {
  return (
    <Page
      title="New group"
      subtitle="Its classes, its code and an invitation are made for you"
      backLink={BACK_LINK}
    >
      <QueryResult query={useCourses()}>
        {([firstCourse]) => (
          <NewGroupForm
            defaultValues={{ ...NEW_GROUP_DEFAULTS, courseId: firstCourse?.id }}
            createGroup={(body) => sendRequest(groupRoutes.create, { body })}
          />
        )}
      </QueryResult>
    </Page>
  );
}

export function GroupCopyPage(): ReactElement {
  return (
    <Page
      title="Copy for next term"
      subtitle="The new group gets its own code. Extra events and handouts come along as drafts."
      backLink={BACK_LINK}
    >
      <QueryResult query={useRouteGroup()}>
        {(source) => (
          <NewGroupForm
            defaultValues={{ ...source, startDate: getNextStartDate(source), breaks: [] }}
            createGroup={(body) =>
              sendRequest(groupRoutes.copy, { params: { id: source.id }, body })
            }
          />
        )}
      </QueryResult>
    </Page>
  );
}

export function GroupEditPage(): ReactElement {
  return (
    <EditPage<AdminGroup>
      listLabel={BACK_LINK.label}
      schema={groupRoutes.create.body}
      getTitle={({ name }) => name}
      getSavedPath={getGroupPath}
      deleteMessage="Its classes, codes, notices, threads and shared figures will go with it. This cannot be undone."
    >
      <GroupFields />
    </EditPage>
  );
}

interface NewGroupFormProps {
  /** Read once, so that a refetch cannot replace typed text. */
  defaultValues: Partial<GroupInput>;
  createGroup: (input: GroupInput) => Promise<AdminGroup>;
}

function NewGroupForm({ defaultValues, createGroup }: NewGroupFormProps): ReactElement {
  const finishEditing = useFinishEditing();
  const [initialValues] = useState(defaultValues);
  return (
    <PageForm
      schema={groupRoutes.create.body}
      defaultValues={initialValues}
      saveLabel="Make the group"
      onSubmit={async (input) => {
        const { id } = await createGroup(input);
        finishEditing('Your group is ready.', getGroupPath(id));
      }}
    >
      <GroupFields />
    </PageForm>
  );
}

/** The group's first usual weekday after both its last class and today. */
function getNextStartDate(group: AdminGroup): Day {
  const lastClassDay = getLastClassDay(group);
  const elapsedDays = Math.max(0, countDaysBetween(lastClassDay, getLocalDay(new Date())));
  return addDays(lastClassDay, (Math.floor(elapsedDays / DAYS_PER_WEEK) + 1) * DAYS_PER_WEEK);
}
