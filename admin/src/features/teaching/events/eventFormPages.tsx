import { Alert, Link } from '@mui/material';
import { type AdminEvent, eventRoutes } from '@stillpond/contract/routes/admin/events';
import { PUBLISH_NOW } from '@stillpond/contract/routes/admin/publishing';
import type { ReactElement } from 'react';
import { TextInput, useRecordContext } from 'react-admin';
import { Link as RouterLink } from 'react-router';

import { CreatePage } from '../../../components/form/CreatePage';
import { EditPage } from '../../../components/form/EditPage';
import { FieldRow } from '../../../components/form/FieldRow';
import { ParagraphInput } from '../../../components/form/ParagraphInput';
import { PublishingCard } from '../../../components/form/PublishingCard';
import { SectionCard } from '../../../components/SectionCard';
import { GroupInput, usePresetGroupId } from '../groups/groupInputs';
import { CancelEventButton } from './CancelEventButton';
import { EventTimeInputs } from './EventTimeInputs';
import { PlaceInputs } from './PlaceInputs';

const PAGE_PROPS = { listLabel: 'Events', schema: eventRoutes.create.body };

export function EventCreatePage(): ReactElement {
  const groupId = usePresetGroupId();
  return (
    <CreatePage
      {...PAGE_PROPS}
      title="New event"
      defaultValues={{ groupId, description: '', publishedAt: PUBLISH_NOW }}
    >
      <EventFields />
    </CreatePage>
  );
}

export function EventEditPage(): ReactElement {
  return (
    <EditPage<AdminEvent>
      {...PAGE_PROPS}
      getTitle={({ title }) => title}
      actions={<EventActions />}
      deleteMessage="It will leave the app, but not the calendars that people have added it to. A notice is a good way to tell them."
    >
      <ClassNote />
      <EventFields />
    </EditPage>
  );
}

function EventActions(): ReactElement | undefined {
  const event = useRecordContext<AdminEvent>();
  return event && <CancelEventButton event={event} variant="outlined" />;
}

function ClassNote(): ReactElement | null {
  const event = useRecordContext<AdminEvent>();
  if (!event?.classWeek || !event.groupId) {
    return null;
  }
  return (
    <Alert severity="info" role="note">
      Changes here are for this class only. To move every class, or to add a break,{' '}
      <Link component={RouterLink} to={`/groups/${event.groupId}`}>
        edit the group
      </Link>
      .
    </Alert>
  );
}

function EventFields(): ReactElement {
  return (
    <>
      <SectionCard>
        <FieldRow>
          <TextInput source="title" label="Title" />
          <GroupInput label="Who it is for" emptyText="Everyone" />
        </FieldRow>
        <EventTimeInputs />
        <PlaceInputs />
        <ParagraphInput source="description" label="Description (optional)" />
      </SectionCard>
      <PublishingCard />
    </>
  );
}
