import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { UserFacingError } from '../../api/ApiError';
import {
  deleteDraft,
  readDraft,
  type ScriptEdit,
  type StoredDraft,
  writeScriptEdit,
  writeTake,
} from './draftStorage';

const WRITE_FAILED_MESSAGE =
  'This browser could not keep that. Please free some space on this computer, and try again. Your earlier takes are safe.';

interface DraftActions {
  saveTake: (takeKey: string, take: Blob) => Promise<void>;
  saveScript: (scriptEdit: ScriptEdit) => Promise<void>;
  discardDraft: () => Promise<void>;
}

export function useDraftQuery(draftId: string): UseQueryResult<StoredDraft> {
  return useQuery({
    queryKey: ['recorderDraft', draftId],
    queryFn: () => readDraft(draftId),
    // A refetch gives new Blob objects, which would interrupt playback.
    refetchOnWindowFocus: false,
    gcTime: 0,
  });
}

/** Each action resolves once its change has been stored and read back. */
export function useDraftActions(draftId: string): DraftActions {
  const queryClient = useQueryClient();

  async function commitWrite(write: Promise<void>): Promise<void> {
    try {
      await write;
    } catch (cause) {
      throw new UserFacingError(WRITE_FAILED_MESSAGE, { cause });
    }
    await queryClient.invalidateQueries({ queryKey: ['recorderDraft', draftId] });
  }

  return {
    saveTake: (takeKey, take) => commitWrite(writeTake(draftId, takeKey, take)),
    saveScript: (scriptEdit) => commitWrite(writeScriptEdit(draftId, scriptEdit)),
    discardDraft: () => commitWrite(deleteDraft(draftId)),
  };
}
