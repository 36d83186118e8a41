import { Button } from '@mui/material';
import {
  type Answer,
  type InboxMessage,
  inboxRoutes,
} from '@stillpond/contract/routes/admin/inbox';
import { type ReactElement, useState } from 'react';
import { useRefresh } from 'react-admin';

import { sendRequest } from '../../../api/sendRequest';
import { ParagraphInput } from '../../../components/form/ParagraphInput';
import { SchemaForm } from '../../../components/form/SchemaForm';
import { useFinishEditing } from '../../../components/form/useFinishEditing';
import { SectionCard } from '../../../components/SectionCard';
import { formatInstant } from '../../../utils/format';
import { PlainText } from '../PlainText';
import { SendBar } from '../SendBar';

interface AnswerCardProps {
  message: InboxMessage;
  onEdit?: () => void;
}

export function AnswerCard({ message, onEdit }: AnswerCardProps): ReactElement | null {
  const { reply, answeredAt, answeredBy } = message;
  if (reply === null || answeredAt === null) {
    return null;
  }
  return (
    <SectionCard
      title={answeredBy === null ? 'Answer' : `Answer from ${answeredBy}`}
      description={formatInstant(answeredAt)}
      actions={onEdit && <Button onClick={onEdit}>Change the answer</Button>}
    >
      <PlainText>{reply}</PlainText>
    </SectionCard>
  );
}

export function AnswerForm({ message }: { message: InboxMessage }): ReactElement {
  const { id, version, userId } = message;
  const finishEditing = useFinishEditing();
  const refresh = useRefresh();
  const [defaultValues] = useState({ reply: message.reply ?? '' });

  async function sendAnswer({ reply }: Answer): Promise<void> {
    // After a conflict, the refresh shows what has changed.
    await sendRequest(inboxRoutes.answer, { params: { id }, body: { reply, version } }).finally(
      refresh,
    );
    finishEditing('Your answer is sent.', '/inbox');
  }

  return (
    <SchemaForm
      schema={inboxRoutes.answer.body}
      defaultValues={defaultValues}
      onSubmit={sendAnswer}
    >
      <SectionCard>
        <ParagraphInput
          source="reply"
          label="Your answer"
          minRows={6}
          helperText={
            userId === null
              ? 'They will see it, with your name, when they next open the app.'
              : 'They will read it in the app, with your name. An e-mail tells them that it is there.'
          }
        />
        <SendBar label="Send the answer" />
      </SectionCard>
    </SchemaForm>
  );
}
