import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Subpage } from '../../../components/common/layout/Subpage';
import { EmptyState } from '../../../components/common/states/EmptyState';
import { LoadGate } from '../../../components/common/states/LoadGate';
import { SessionForm } from '../../../components/tabs/practice/SessionForm';
import { useRecord } from '../../../hooks/useRecords';
import { createManualSession } from '../../../stores/practiceHistory';
import { practiceSessionStore } from '../../../stores/recordStores';
import type { RootScreenProps } from '../../../types/navigation/root';

function NewSessionEditor(): ReactElement {
  const [session] = useState(createManualSession);
  return <SessionForm session={session} isNew />;
}

function StoredSessionEditor({ sessionId }: { sessionId: string }): ReactElement {
  const { t } = useTranslation('practice');
  const { record: session, status, retry } = useRecord(practiceSessionStore, sessionId);

  return session ? (
    <SessionForm session={session} isNew={false} />
  ) : (
    <Subpage title={t('history.title')}>
      <LoadGate status={status} onRetry={retry}>
        <EmptyState title={t('editor.missing')} />
      </LoadGate>
    </Subpage>
  );
}

export function SessionEditorScreen({ route }: RootScreenProps<'SessionEditor'>): ReactElement {
  return route.params ? <StoredSessionEditor {...route.params} /> : <NewSessionEditor />;
}
