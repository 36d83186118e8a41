import { staffThreadRoutes } from '@stillpond/contract/routes/admin/threads';
import { type ReactElement, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { useRouteMutation } from '../../../api/routeHooks';
import { ParagraphInput } from '../../../components/form/ParagraphInput';
import { SchemaForm } from '../../../components/form/SchemaForm';
import { SectionCard } from '../../../components/SectionCard';
import { SendBar } from '../SendBar';

export function ReplyForm({ threadId }: { threadId: string }): ReactElement {
  const { mutateAsync: createReply } = useRouteMutation(staffThreadRoutes.reply, 'Posted.');
  // A retry reuses the id, so it cannot post twice. A new id also empties the form.
  const [replyId, setReplyId] = useState(() => createUuid());
  return (
    <SchemaForm
      key={replyId}
      schema={staffThreadRoutes.reply.body}
      defaultValues={{ body: '' }}
      onSubmit={async ({ body }) => {
        await createReply({ params: { id: threadId }, body: { id: replyId, body } });
        setReplyId(createUuid());
      }}
    >
      <SectionCard>
        <ParagraphInput
          source="body"
          label="Your reply"
          helperText="Members see it under your name, marked as a facilitator."
        />
        <SendBar label="Post the reply" />
      </SectionCard>
    </SchemaForm>
  );
}
