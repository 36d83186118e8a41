import { PUBLISH_NOW } from '@stillpond/contract/routes/admin/publishing';
import { type AdminReading, readingRoutes } from '@stillpond/contract/routes/admin/readings';
import type { ReactElement } from 'react';
import { TextInput } from 'react-admin';

import { CreatePage } from '../../../components/form/CreatePage';
import { EditPage } from '../../../components/form/EditPage';
import { FieldRow } from '../../../components/form/FieldRow';
import { PublishingCard } from '../../../components/form/PublishingCard';
import { MarkdownInput } from '../../../components/markdown/MarkdownInput';
import { SectionCard } from '../../../components/SectionCard';
import { CoursesInput } from '../courses/courseInputs';
import { useCourseNames } from '../courses/useCourses';
import { PreviewTitle } from '../PreviewTitle';
import { TopicInput } from '../TopicInput';
import { OptionalWeekInput } from '../WeekInput';

const PAGE_PROPS = { listLabel: 'Readings', schema: readingRoutes.create.body };

export function ReadingCreatePage(): ReactElement {
  return (
    <CreatePage
      {...PAGE_PROPS}
      title="New reading"
      defaultValues={{ bodyMarkdown: '', courseIds: [], publishedAt: PUBLISH_NOW }}
    >
      <ReadingFields />
    </CreatePage>
  );
}

export function ReadingEditPage(): ReactElement {
  const getCourseNames = useCourseNames();
  return (
    <EditPage<AdminReading>
      {...PAGE_PROPS}
      getTitle={({ title }) => title}
      conflictFields={{
        courseIds: { render: ({ courseIds }) => getCourseNames(courseIds) },
      }}
      deleteMessage="This cannot be undone. To take it out of the app and keep the text, make it a draft instead."
    >
      <ReadingFields />
    </EditPage>
  );
}

function ReadingFields(): ReactElement {
  return (
    <>
      <SectionCard>
        <TextInput source="title" label="Title" />
        <FieldRow>
          <TopicInput />
          <OptionalWeekInput helperText="Before this week, it is marked “Coming up”." />
        </FieldRow>
        <CoursesInput />
        <MarkdownInput source="bodyMarkdown" label="Text" previewHeader={<PreviewTitle />} />
      </SectionCard>
      <PublishingCard />
    </>
  );
}
