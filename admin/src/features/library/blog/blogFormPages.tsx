import { type AdminBlogPost, blogRoutes } from '@stillpond/contract/routes/admin/blog';
import { PUBLISH_NOW } from '@stillpond/contract/routes/admin/publishing';
import type { ReactElement } from 'react';
import { SelectInput, TextInput } from 'react-admin';
import { useWatch } from 'react-hook-form';

import { CreatePage } from '../../../components/form/CreatePage';
import { EditPage } from '../../../components/form/EditPage';
import { FieldRow } from '../../../components/form/FieldRow';
import { PublishingCard } from '../../../components/form/PublishingCard';
import { MarkdownInput } from '../../../components/markdown/MarkdownInput';
import { SectionCard } from '../../../components/SectionCard';
import { CourseInput } from '../courses/courseInputs';
import { useCourseNames, useCourses } from '../courses/useCourses';
import { PreviewTitle } from '../PreviewTitle';
import { createWeekChoices } from '../WeekInput';
import { ChecklistCard, ChecklistPreview } from './checklist';

const PAGE_PROPS = { listLabel: 'Blog posts', schema: blogRoutes.create.body };

export function BlogCreatePage(): ReactElement {
  return (
    <CreatePage
      {...PAGE_PROPS}
      title="New post"
      defaultValues={{ bodyMarkdown: '', practices: [], publishedAt: PUBLISH_NOW }}
    >
      <BlogFields />
    </CreatePage>
  );
}

export function BlogEditPage(): ReactElement {
  const getCourseNames = useCourseNames();
  return (
    <EditPage<AdminBlogPost>
      {...PAGE_PROPS}
      getTitle={({ title }) => title}
      conflictFields={{ courseId: { render: ({ courseId }) => getCourseNames([courseId]) } }}
      deleteMessage="This cannot be undone. To take it out of the app and keep the text, make it a draft instead."
    >
      <BlogFields />
    </EditPage>
  );
}

function BlogFields(): ReactElement {
  const courseId = useWatch<AdminBlogPost, 'courseId'>({ name: 'courseId' });
  const course = useCourses().data?.find(({ id }) => id === courseId);
  return (
    <>
      <SectionCard>
        <TextInput source="title" label="Title" />
        <FieldRow>
          <CourseInput />
          <SelectInput
            source="week"
            label="Week"
            choices={createWeekChoices(course?.weeks)}
            isRequired
          />
        </FieldRow>
        <MarkdownInput
          source="bodyMarkdown"
          label="Text"
          previewHeader={<PreviewTitle />}
          previewFooter={<ChecklistPreview />}
        />
      </SectionCard>
      <ChecklistCard />
      <PublishingCard />
    </>
  );
}
