import { useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { shallow } from 'zustand/shallow';

import { draftStore, removeDraft, saveDraft } from '../../stores/community/draftStore';

/** Stores the form's values while they differ from `pristineValues`, and resets it with its draft. */
export function useDraftStorage<Values extends FieldValues>(
  { subscribe, getValues, reset }: UseFormReturn<Values>,
  draftKey: string,
  pristineValues: Values,
): { hasWriteFailed: boolean } {
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          const isPristine = shallow(values, pristineValues);
          (isPristine ? removeDraft(draftKey) : saveDraft(draftKey, values)).then(
            () => setHasWriteFailed(false),
            () => setHasWriteFailed(true),
          );
        },
      }),
    [subscribe, pristineValues, draftKey],
  );

  // A request from an earlier visit to the form can remove the draft too.
  useEffect(
    () =>
      draftStore.subscribe(({ values, isLoaded }, previousState) => {
        const isRemoved = isLoaded && !values[draftKey] && previousState.values[draftKey];
        if (isRemoved && !shallow(getValues(), pristineValues)) {
          reset(pristineValues);
        }
      }),
    [getValues, reset, pristineValues, draftKey],
  );

  return { hasWriteFailed };
}
