import { type InboxMessage, inboxRoutes } from '@stillpond/contract/routes/admin/inbox';
import { upperFirst } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useParams } from 'react-router';

import { useRouteQuery } from '../../../api/routeHooks';
import { sendRequest } from '../../../api/sendRequest';
import { Badge } from '../../../components/Badge';
import { Page } from '../../../components/Page';
import { QueryResult } from '../../../components/QueryResult';
import { SectionCard } from '../../../components/SectionCard';
import { formatInstant } from '../../../utils/format';
import { ActionButton } from '../ActionButton';
import { PlainText } from '../PlainText';
import { AnswerCard, AnswerForm } from './answers';
import { CATEGORY_LABELS, describeSender } from './describeMessage';

const STATUS_TONES = { open: 'accent', answered: 'done', closed: 'neutral' } as const;

export function MessagePage(): ReactElement {
  const { id = '' } = useParams();
  const query = useRouteQuery(inboxRoutes.get, { params: { id } }, { gcTime: 0 });
  return (
    <Page
      title="Message"
      subtitle={query.data && describeSender(query.data)}
      backLink={{ to: '/inbox', label: 'Inbox' }}
      actions={query.data && <CloseButton message={query.data} />}
    >
      <QueryResult query={query}>
        {(message) => <Conversation key={message.id} message={message} />}
      </QueryResult>
    </Page>
  );
}

function Conversation({ message }: { message: InboxMessage }): ReactElement {
  // Decided once, so that a colleague's answer does not take a half-written one away.
  const [isAnswering, setIsAnswering] = useState(message.reply === null);
  return (
    <>
      <SectionCard
        title={CATEGORY_LABELS[message.category]}
        description={formatInstant(message.createdAt)}
        actions={<Badge tone={STATUS_TONES[message.status]}>{upperFirst(message.status)}</Badge>}
      >
        <PlainText>{message.body}</PlainText>
      </SectionCard>
      <AnswerCard message={message} onEdit={isAnswering ? undefined : () => setIsAnswering(true)} />
      {isAnswering && <AnswerForm message={message} />}
    </>
  );
}

function CloseButton({ message: { id, status } }: { message: InboxMessage }): ReactElement {
  const isClosed = status === 'closed';
  return (
    <ActionButton
      variant="outlined"
      doneMessage={isClosed ? 'Reopened.' : 'Closed.'}
      onAction={() =>
        sendRequest(inboxRoutes.setClosed, { params: { id }, body: { closed: !isClosed } })
      }
    >
      {isClosed ? 'Reopen' : 'Mark as closed'}
    </ActionButton>
  );
}
