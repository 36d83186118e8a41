import { useNavigation } from '@react-navigation/native';
import type { Revision } from '@stillpond/contract/records/synced';
import { useEffect, useRef, useState } from 'react';
import type { FieldValues, UseFormSubscribe } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getServices } from '../../services/appServices';
import { reportError } from '../../services/crashService';
import type { DraftStore } from '../../stores/journal/createDraftStore';
import type { EditorSource } from '../../types/journal';
import { createId } from '../../utils/ids';
import { showErrorToast, showToast } from '../../utils/toast';

interface DraftAutosave {
  /** The revision that the text in the form was begun from. */
  baseRevision: Revision | null;
  hasWriteFailed: boolean;
  /** Also stops saving drafts. */
  removeDraft: () => Promise<void>;
}

/** Keeps a draft for as long as the form's values differ from `source.pristineValues`. */
export function useDraftAutosave<Values extends FieldValues>(
  subscribeToForm: UseFormSubscribe<Values>,
  draftStore: DraftStore<Values>,
  { recordId, revision, pristineValues, draft }: EditorSource<Values>,
): DraftAutosave {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  const [draftId] = useState(() => draft?.id ?? createId());
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const isRemoved = useRef(false);
  const lastJson = useRef(JSON.stringify(draft?.values ?? pristineValues));
  const baseRevision = draft ? draft.baseRevision : revision;

  useEffect(() => {
    function storeValues(json: string): Promise<void> {
      if (json === JSON.stringify(pristineValues)) {
        return draftStore.remove(draftId);
      }
      // A deep copy, because the form mutates its values in place.
      const values = JSON.parse(json) as Values;
      const updatedAt = getServices().clock.now().toISOString();
      return draftStore.save({ id: draftId, recordId, baseRevision, updatedAt, values });
    }

    return subscribeToForm({
      formState: { values: true },
      callback: ({ values }) => {
        const json = JSON.stringify(values);
        // A field that loses focus also reports, even as the screen closes after a save.
        if (isRemoved.current || json === lastJson.current) {
          return;
        }
        lastJson.current = json;
        storeValues(json).then(
          () => setHasWriteFailed(false),
          () => setHasWriteFailed(true),
        );
      },
    });
  }, [subscribeToForm, draftStore, draftId, recordId, baseRevision, pristineValues]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (!draftStore.getState().drafts.some(({ id }) => id === draftId)) {
          return;
        }
        if (hasWriteFailed) {
          showErrorToast(t('drafts.writeFailed'));
        } else {
          showToast(t('drafts.kept'));
        }
      }),
    [navigation, draftStore, draftId, hasWriteFailed, t],
  );

  function removeDraft(): Promise<void> {
    isRemoved.current = true;
    // A draft that remains in storage loses nothing, so the failure is not shown.
    return draftStore.remove(draftId).catch((error: unknown) => reportError(error, 'removeDraft'));
  }

  return { baseRevision, hasWriteFailed, removeDraft };
}
