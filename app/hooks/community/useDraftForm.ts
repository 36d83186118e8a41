import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useEffect, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { runInBackground } from '../../services/crashService';
import {
  type Draft,
  draftStore,
  removeDraft,
  renewDraftId,
  saveDraft,
} from '../../stores/community/draftStore';
import { hasErrorCode } from '../../utils/apiError';
import { type FormSubmission, useFormSubmit } from '../useFormSubmit';

type SentRecord = { id: string } & Record<string, unknown>;

interface DraftFormOptions<Values extends FieldValues> {
  /** Identifies the form among the stored drafts. */
  draftKey: string;
  schema: z.ZodType<Values, Values>;
  pristineValues: NoInfer<Values & DefaultValues<Values>>;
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
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const draft = useStore(draftStore, ({ values }) => values[draftKey]);
  const form = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues: { ...pristineValues, ...draft?.values },
  });
  const { reset, subscribe } = form;

  const discardDraft = useCallback(() => {
    reset(pristineValues);
    runInBackground(removeDraft(draftKey), 'removeDraft');
  }, [reset, pristineValues, draftKey]);

  const submission = useFormSubmit(form, async (values) => {
    try {
      await send({ ...values, id: draftStore.getValue(draftKey)?.id });
      discardDraft();
    } catch (error) {
      if (hasErrorCode(error, 'already_exists')) {
        runInBackground(renewDraftId(draftKey), 'renewDraftId');
      }
      throw error;
    }
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          const isPristine = shallow<Values>(values, pristineValues);
          (isPristine ? removeDraft(draftKey) : saveDraft(draftKey, values)).then(
            () => setHasWriteFailed(false),
            () => setHasWriteFailed(true),
          );
        },
      }),
    [subscribe, pristineValues, draftKey],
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
