import type { ReactElement } from 'react';

import { EditorPlaceholder } from '../../../components/tabs/journal/editor/EditorPlaceholder';
import { NoteForm } from '../../../components/tabs/journal/editor/NoteForm';
import { useEditorSource } from '../../../hooks/journal/useEditorSource';
import { findWorksheet, loadNoteSource } from '../../../stores/journal/noteEditing';
import type { RootScreenProps } from '../../../types/navigation/root';

export function NoteEditorScreen({ route }: RootScreenProps<'NoteEditor'>): ReactElement {
  const { source, status, reload } = useEditorSource(loadNoteSource, route.params);

  if (!source) {
    return <EditorPlaceholder hasFailed={status === 'failed'} onRetry={reload} />;
  }
  return (
    <NoteForm
      source={source}
      introduction={findWorksheet(route.params)?.introduction}
      onDraftDiscarded={reload}
    />
  );
}
