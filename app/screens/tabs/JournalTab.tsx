import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TabPage } from '../../components/common/layout/TabPage';
import { UnderlineTabs } from '../../components/common/tabs/UnderlineTabs';
import { LockGate } from '../../components/tabs/journal/lock/LockGate';
import { NewNoteButton } from '../../components/tabs/journal/notes/NewNoteButton';
import { NoteList } from '../../components/tabs/journal/notes/NoteList';
import { RunView } from '../../components/tabs/journal/RunView';
import { useSessionStore } from '../../stores/sessionStore';

const VIEWS = ['notes', 'reviews', 'progress'] as const;

export function JournalTab(): ReactElement {
  const { t } = useTranslation('journal');
  const [view, setView] = useState<(typeof VIEWS)[number]>('notes');
  const ownerEmail = useSessionStore((session) => session.member?.email);

  return (
    <TabPage title={t('title')} action={view === 'notes' && <NewNoteButton />}>
      {/* The key clears one person's search before the next person sees it. */}
      <LockGate key={ownerEmail}>
        <UnderlineTabs
          label={t('views.label')}
          options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={setView}
        />
        {view === 'notes' ? <NoteList /> : <RunView view={view} />}
      </LockGate>
    </TabPage>
  );
}
