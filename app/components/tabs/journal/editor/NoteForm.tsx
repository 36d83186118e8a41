import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRecordEditor } from '../../../../hooks/journal/useRecordEditor';
import { useToday } from '../../../../hooks/useToday';
import { noteDraftStore } from '../../../../stores/journal/draftStores';
import { saveNote } from '../../../../stores/journal/noteEditing';
import { noteStore } from '../../../../stores/recordStores';
import type { EditorSource } from '../../../../types/journal';
import { noteFormSchema } from '../../../../utils/journal/noteForm';
import type { NoteValues } from '../../../../utils/journal/notes';
import { Text } from '../../../common/text/Text';
import { FormDateField } from '../../../pickers/FormDateField';
import { EditorPage } from './EditorPage';
import { JournalTextField } from './JournalTextField';
import { LinkedPracticeField } from './LinkedPracticeField';
import { MoodField } from './MoodField';

interface NoteFormProps {
  source: EditorSource<NoteValues>;
  /** Shown above a worksheet's prompts. */
  introduction: string | undefined;
  onDraftDiscarded: () => void;
}

export function NoteForm({ source, introduction, onDraftDiscarded }: NoteFormProps): ReactElement {
  const { t } = useTranslation('journal');
  const today = useToday();
  const defaultValues = source.draft?.values ?? source.pristineValues;
  const form = useForm<NoteValues>({ resolver: zodResolver(noteFormSchema), defaultValues });
  const editor = useRecordEditor({
    form,
    source,
    draftStore: noteDraftStore,
    keyPrefix: 'editor',
    saveRecord: saveNote,
    removeRecord: noteStore.remove,
    onDraftDiscarded,
  });
  const { control } = form;
  const { worksheet } = defaultValues;
  const title = worksheet?.title ?? t(source.revision ? 'editor.title' : 'notes.new');

  return (
    <EditorPage title={title} editor={editor}>
      {worksheet ? (
        <>
          {introduction ? <Text color="textMuted">{introduction}</Text> : null}
          {worksheet.entries.map(({ prompt }, index) => (
            <JournalTextField
              key={index}
              control={control}
              name={`worksheet.entries.${index}.answer`}
              label={prompt}
            />
          ))}
          <JournalTextField control={control} name="text" label={t('editor.worksheetText')} />
          <MoodField control={control} />
        </>
      ) : (
        <>
          <MoodField control={control} />
          <JournalTextField
            control={control}
            name="text"
            size="tall"
            label={t('editor.text')}
            placeholder={t('editor.textPlaceholder')}
          />
        </>
      )}
      <FormDateField control={control} name="date" label={t('editor.date')} maximumDay={today} />
      <LinkedPracticeField control={control} />
    </EditorPage>
  );
}
