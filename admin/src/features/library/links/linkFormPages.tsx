import { PUBLISH_NOW } from '@stillpond/contract/routes/admin/publishing';
import {
  type AdminResourceLink,
  resourceLinkRoutes,
} from '@stillpond/contract/routes/admin/resourceLinks';
import type { ReactElement } from 'react';
import { TextInput } from 'react-admin';

import { CreatePage } from '../../../components/form/CreatePage';
import { EditPage } from '../../../components/form/EditPage';
import { FieldRow } from '../../../components/form/FieldRow';
import { PublishingCard } from '../../../components/form/PublishingCard';
import { SuggestionInput } from '../../../components/form/SuggestionInput';
import { UrlInput } from '../../../components/form/UrlInput';
import { SectionCard } from '../../../components/SectionCard';
import { getCategoryName, useCategoryChoices } from './categories';

const PAGE_PROPS = { listLabel: 'Resources', schema: resourceLinkRoutes.create.body };

export function LinkCreatePage(): ReactElement {
  return (
    <CreatePage
      {...PAGE_PROPS}
      title="New resource"
      defaultValues={{ category: 'website', publishedAt: PUBLISH_NOW }}
    >
      <LinkFields />
    </CreatePage>
  );
}

export function LinkEditPage(): ReactElement {
  return (
    <EditPage<AdminResourceLink>
      {...PAGE_PROPS}
      getTitle={({ title }) => title}
      conflictFields={{ category: { render: ({ category }) => getCategoryName(category) } }}
      deleteMessage="The link will leave the app. This cannot be undone."
    >
      <LinkFields />
    </EditPage>
  );
}

function LinkFields(): ReactElement {
  const categoryChoices = useCategoryChoices();
  return (
    <>
      <SectionCard>
        <FieldRow>
          <TextInput source="title" label="Title" />
          <SuggestionInput
            source="category"
            label="Category"
            helperText="Choose a heading, or type a new one."
            choices={categoryChoices}
          />
        </FieldRow>
        <UrlInput source="url" label="Web address" />
        <TextInput
          source="note"
          label="Note (optional)"
          helperText="A sentence on why it is worth a visit."
          multiline
          minRows={2}
        />
      </SectionCard>
      <PublishingCard />
    </>
  );
}
