import { instantSchema } from '@stillpond/contract/fields';
import { revisionSchema } from '@stillpond/contract/records/synced';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { reportError } from '../../services/crashService';
import type { Draft } from '../../types/journal';
import { createTaskQueue } from '../../utils/taskQueue';
import {
  transferGuestRecords,
  getRecordScope,
  subscribeToOwnerChange,
} from '../records/recordScopeStore';
import { openDrafts } from '../recordStores';

interface DraftState<Values> {
  /** Newest first. */
  drafts: readonly Draft<Values>[];
  isLoaded: boolean;
}

export interface DraftStore<Values> extends Omit<StoreApi<DraftState<Values>>, 'setState'> {
  load: () => Promise<readonly Draft<Values>[]>;
  /** Call `load` first. A failed write rejects, and the draft stays in memory. */
  save: (draft: Draft<Values>) => Promise<void>;
  remove: (id: string) => Promise<void>;
}

function compareNewestFirst(first: Draft<unknown>, second: Draft<unknown>): number {
  return Date.parse(second.updatedAt) - Date.parse(first.updatedAt);
}

export function createDraftStore<Values>(valuesSchema: z.ZodType<Values>): DraftStore<Values> {
  const draftSchema: z.ZodType<Draft<Values>> = z.object({
    id: z.string(),
    recordId: z.string(),
    baseRevision: revisionSchema.nullable(),
    updatedAt: instantSchema,
    values: valuesSchema,
  });
  const enqueueTask = createTaskQueue();
  const { setState, ...store } = createStore<DraftState<Values>>(() => ({
    drafts: [],
    isLoaded: false,
  }));

  function listOtherDrafts(id: string): Draft<Values>[] {
    return store.getState().drafts.filter((draft) => draft.id !== id);
  }

  async function loadDrafts(): Promise<readonly Draft<Values>[]> {
    while (!store.getState().isLoaded) {
      const scope = getRecordScope();
      await transferGuestRecords().catch((error: unknown) =>
        reportError(error, 'transferGuestRecords'),
      );
      const drafts = await scope.openDrafts(draftSchema).readAll();
      // After a sign-in or sign-out during the read, the loop reads the new person's drafts.
      if (scope === getRecordScope()) {
        setState({ drafts: [...drafts.values()].sort(compareNewestFirst), isLoaded: true });
      }
    }
    return store.getState().drafts;
  }

  subscribeToOwnerChange(() => setState(store.getInitialState()));

  return {
    ...store,
    load: () => enqueueTask(loadDrafts),
    save(draft) {
      const collection = openDrafts(draftSchema);
      setState({ drafts: [draft, ...listOtherDrafts(draft.id)] });
      return enqueueTask(async () => {
        // When typing outpaces storage, only the newest of the queued values is written.
        const newestDraft = store.getState().drafts.find(({ id }) => id === draft.id) ?? draft;
        if (newestDraft === draft) {
          await collection.write(draft.id, draft);
        }
      });
    },
    remove(id) {
      const collection = openDrafts(draftSchema);
      setState({ drafts: listOtherDrafts(id) });
      return enqueueTask(() => collection.remove([id]));
    },
  };
}
