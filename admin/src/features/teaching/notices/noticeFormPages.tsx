import { type AdminNotice, noticeRoutes } from '@stillpond/contract/routes/admin/notices';
import { PUBLISH_NOW } from '@stillpond/contract/routes/admin/publishing';
import { addDays, DAYS_PER_WEEK, getLocalDay } from '@stillpond/contract/rules/days';
import { type ReactElement, useState } from 'react';
import { DateInput } from 'react-admin';

import { CreatePage } from '../../../components/form/CreatePage';
import { EditPage } from '../../../components/form/EditPage';
import { FieldRow } from '../../../components/form/FieldRow';
import { ParagraphInput } from '../../../components/form/ParagraphInput';
import { PublishingCard } from '../../../components/form/PublishingCard';
import { SectionCard } from '../../../components/SectionCard';
import { HandoutInput } from '../../uploads/HandoutInput';
import { GroupInput, usePresetGroupId } from '../groups/groupInputs';

const PAGE_PROPS = { listLabel: 'Notices', schema: noticeRoutes.create.body };

export function NoticeCreatePage(): ReactElement {
  const groupId = usePresetGroupId();
  const [showUntil] = useState(() => addDays(getLocalDay(new Date()), DAYS_PER_WEEK));
  return (
    <CreatePage
      {...PAGE_PROPS}
      title="New notice"
      subtitle="People see it when they next open the app. Their phones will not alert them."
      defaultValues={{ groupId, showUntil, text: '', handoutKey: null, publishedAt: PUBLISH_NOW }}
    >
      <NoticeFields />
    </CreatePage>
  );
}

export function NoticeEditPage(): ReactElement {
  return (
    <EditPage<AdminNotice>
      {...PAGE_PROPS}
      getTitle={({ groupName }) => `Notice to ${groupName}`}
      deleteMessage="It will leave the app, with its handout if it has one. This cannot be undone."
    >
      <NoticeFields />
    </EditPage>
  );
}

function NoticeFields(): ReactElement {
  return (
    <>
      <SectionCard>
        <ParagraphInput source="text" label="Message" />
        <FieldRow>
          <GroupInput label="Group" emptyText="Choose a group" />
          <DateInput
            source="showUntil"
            label="Show until"
            helperText="It disappears after this day."
          />
        </FieldRow>
        <HandoutInput source="handoutKey" label="Handout (optional)" />
      </SectionCard>
      <PublishingCard />
    </>
  );
}
