import type { Revision } from '@stillpond/contract/records/synced';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DraftStore } from '../../stores/journal/createDraftStore';
import type { EditorSource } from '../../types/journal';
import type { SaveOptions } from '../../types/records';
import { useAsyncAction } from '../useAsyncAction';
import { useCloseWithToast } from '../useCloseWithToast';
import { useConfirm } from '../useConfirm';
import { type FormSubmission, useFormSubmit } from '../useFormSubmit';
import { useDraftAutosave } from './useDraftAutosave';

interface RecordEditorOptions<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  source: EditorSource<Values>;
  draftStore: DraftStore<Values>;
  /** The group of translations that names the kind of record. */
  keyPrefix: 'editor' | 'reviews';
  saveRecord: (id: string, values: Output, baseRevision: Revision | null) => Promise<void>;
  removeRecord: (id: string, options: SaveOptions) => Promise<void>;
  onDraftDiscarded: () => void;
}

export interface RecordEditor {
  submission: FormSubmission;
  hasDraftWriteFailed: boolean;
  /** Null unless the editor opened on a draft. */
  discardDraft: (() => void) | null;
  /** Null for a new record. */
  deletion: { label: string; run: () => void } | null;
}

/** The behaviour that the note editor and the review form share. */
export function useRecordEditor<Values extends FieldValues, Output>(
  options: RecordEditorOptions<Values, Output>,
): RecordEditor {
  const { form, source, draftStore, keyPrefix } = options;
  const { t } = useTranslation(['journal', 'common']);
  const confirm = useConfirm();
  const closeWithToast = useCloseWithToast();
  const autosave = useDraftAutosave(form.subscribe, draftStore, source);

  const submission = useFormSubmit(form, async (values) => {
    await options.saveRecord(source.recordId, values, autosave.baseRevision);
    await autosave.removeDraft();
    closeWithToast(t(`${keyPrefix}.saved`));
  });

  const deletion = useAsyncAction('deleteJournalRecord', async () => {
    const isConfirmed = await confirm({
      title: t(`${keyPrefix}.deleteTitle`),
      message: t('editor.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      await options.removeRecord(source.recordId, { baseRevision: source.revision });
      await autosave.removeDraft();
      closeWithToast(t(`${keyPrefix}.deleted`));
    }
  });

  const draftDiscard = useAsyncAction('discardDraft', async () => {
    const isConfirmed = await confirm({
      title: t('drafts.discardTitle'),
      message: t('drafts.discardMessage'),
      confirmLabel: t('drafts.discardConfirm'),
      destructive: true,
    });
    if (isConfirmed) {
      await autosave.removeDraft();
      options.onDraftDiscarded();
    }
  });

  function describeFailure(): string | undefined {
    if (submission.errorMessage) {
      return t('editor.saveFailed', { reason: submission.errorMessage });
    }
    // The invalid field may be scrolled out of view.
    return Object.keys(form.formState.errors).length > 0 ? t('editor.checkFields') : undefined;
  }

  return {
    submission: { ...submission, errorMessage: describeFailure() },
    hasDraftWriteFailed: autosave.hasWriteFailed,
    discardDraft: source.draft ? draftDiscard.run : null,
    deletion: source.revision ? { label: t(`${keyPrefix}.delete`), run: deletion.run } : null,
  };
}
