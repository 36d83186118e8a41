import {
  type Upload,
  UPLOAD_LIMITS,
  type UploadKind,
  uploadRoutes,
} from '@stillpond/contract/routes/admin/uploads';
import { useIsMutating } from '@tanstack/react-query';
import { Mutex } from 'es-toolkit';

import { UserFacingError } from './ApiError';
import { sendRequest } from './sendRequest';

export const UPLOAD_MUTATION_KEY = ['upload'];

/** Parallel uploads would use up the browser's few connections to the server. */
const uploadMutex = new Mutex();

interface UploadOptions {
  /** Receives the fraction of the file that has been sent, from 0 to 1. */
  onProgress: (progress: number) => void;
  signal?: AbortSignal;
}

export async function uploadFile(
  kind: UploadKind,
  file: File,
  { onProgress, signal }: UploadOptions,
): Promise<Upload> {
  const { maxBytes, tooLargeMessage } = UPLOAD_LIMITS[kind];
  if (file.size > maxBytes) {
    throw new UserFacingError(tooLargeMessage);
  }

  const data = new FormData();
  data.append('file', file);
  await uploadMutex.acquire();
  return sendRequest(
    uploadRoutes[kind],
    {},
    { data, signal, timeout: 0, onUploadProgress: ({ progress = 0 }) => onProgress(progress) },
  ).finally(() => uploadMutex.release());
}

export function useIsUploading(): boolean {
  return useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
}
