import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { RefreshIconButton } from '../../../components/common/buttons/RefreshIconButton';
import { Subpage } from '../../../components/common/layout/Subpage';
import { UnderlineTabs } from '../../../components/common/tabs/UnderlineTabs';
import { DraftGate } from '../../../components/community/drafts/DraftGate';
import { ContactForm } from '../../../components/contact/ContactForm';
import { MessageList } from '../../../components/contact/MessageList';
import { useRemoteData } from '../../../hooks/community/useRemoteData';
import {
  MESSAGES_KEY,
  messageStore,
  refreshMessages,
} from '../../../stores/community/messageStore';
import { useSessionStore } from '../../../stores/sessionStore';

export function ContactScreen(): ReactElement {
  const { t } = useTranslation('contact');
  const messages = useStore(messageStore, ({ values }) => values[MESSAGES_KEY]);
  const unreadCount = useSessionStore((state) => state.unreadAnswerCount);
  const remoteData = useRemoteData(refreshMessages, messages !== undefined);
  const isAwaitingAnswer = messages?.some(({ status }) => status === 'open');
  const [view, setView] = useState(unreadCount > 0 || isAwaitingAnswer ? 'messages' : 'write');
  const messagesLabel = unreadCount > 0 ? t('views.unread', { unreadCount }) : t('views.messages');

  return (
    <Subpage
      title={t('title')}
      action={
        view === 'messages' && (
          <RefreshIconButton refreshing={remoteData.isRefreshing} onRefresh={remoteData.refresh} />
        )
      }
    >
      <UnderlineTabs
        label={t('title')}
        options={[
          { value: 'write', label: t('views.write') },
          { value: 'messages', label: messagesLabel },
        ]}
        value={view}
        onChange={setView}
      />
      {view === 'write' ? (
        <DraftGate>
          <ContactForm messages={messages} onSent={() => setView('messages')} />
        </DraftGate>
      ) : (
        <MessageList messages={messages} remoteData={remoteData} onWrite={() => setView('write')} />
      )}
    </Subpage>
  );
}
