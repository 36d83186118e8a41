import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Subpage } from '../../../components/common/layout/Subpage';
import { NewNoteButton } from '../../../components/tabs/journal/notes/NewNoteButton';
import { NoteList } from '../../../components/tabs/journal/notes/NoteList';

/** The notes without the tabs, for a person whose access code has been revoked. */
export function NotesScreen(): ReactElement {
  const { t } = useTranslation('journal');
  return (
    <Subpage title={t('notes.title')} action={<NewNoteButton />}>
      <NoteList />
    </Subpage>
  );
}
