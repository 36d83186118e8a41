import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useEffect, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useStore } from 'zustand';

import { runInBackground } from '../../services/crashService';
import { type Draft, draftStore, removeDraft, sendDraft } from '../../stores/community/draftStore';
import { type FormSubmission, useFormSubmit } from '../useFormSubmit';
import { useDraftStorage } from './useDraftStorage';

type SentRecord = { id: string } & Record<string, unknown>;

interface DraftFormOptions<Values extends FieldValues> {
  /** Identifies the form among the stored drafts. */
  draftKey: string;
  schema: z.ZodType<Values, Values>;
  pristineValues: NoInfer<Values>;
  /** What the server is known to hold, in which a draft whose response was lost can be found. */
  sentRecords?: readonly SentRecord[];
  send: (values: Values & { id: string | undefined }) => Promise<void>;
}

export interface DraftStatus {
  hasDraft: boolean;
  /** Whether the server holds an earlier state of the draft, which sending would update. */
  isAlreadySent: boolean;
  hasWriteFailed: boolean;
  discardDraft: () => void;
}

interface DraftForm<Values extends FieldValues> extends DraftStatus {
  form: UseFormReturn<Values>;
  submission: FormSubmission;
}

function matchesDraft(record: SentRecord, { values }: Draft): boolean {
  return Object.entries(values).every(([name, value]) => String(value).trim() === record[name]);
}

/** A form whose text survives a failed request and leaving the screen. Load `draftStore` first. */
export function useDraftForm<Values extends FieldValues>(
  options: DraftFormOptions<Values>,
): DraftForm<Values> {
  const { draftKey, schema, sentRecords = [], send } = options;
  const [pristineValues] = useState(options.pristineValues);
  const draft = useStore(draftStore, ({ values }) => values[draftKey]);
  const form = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues: { ...pristineValues, ...draft?.values } as DefaultValues<Values>,
  });
  const { hasWriteFailed } = useDraftStorage<Values>(form, draftKey, pristineValues);
  const submission = useFormSubmit(form, (values) =>
    sendDraft(draftKey, (id) => send({ ...values, id })),
  );
  const discardDraft = useCallback(
    () => runInBackground(removeDraft(draftKey), 'removeDraft'),
    [draftKey],
  );

  const sentRecord = submission.isSubmitting
    ? undefined
    : sentRecords.find(({ id }) => id === draft?.id);
  const isDelivered = Boolean(draft && sentRecord && matchesDraft(sentRecord, draft));
  useEffect(() => {
    if (isDelivered) {
      discardDraft();
    }
  }, [isDelivered, discardDraft]);

  const isAlreadySent = sentRecord !== undefined && !isDelivered;
  return {
    form,
    submission,
    hasDraft: Boolean(draft),
    isAlreadySent,
    hasWriteFailed,
    discardDraft,
  };
}
