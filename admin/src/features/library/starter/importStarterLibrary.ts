import {
  type ImportEvent,
  importEventSchema,
  starterLibraryRoutes,
} from '@stillpond/contract/routes/admin/starterLibrary';
import type { AxiosProgressEvent } from 'axios';

import { UserFacingError } from '../../../api/ApiError';
import { sendHttpRequest } from '../../../api/http';

/**
 * Resolves to the number of records that were added.
 *
 * @param onProgress Receives the completed fraction, from 0 to 1.
 */
export async function importStarterLibrary(
  onProgress: (progress: number) => void,
): Promise<number> {
  function reportProgress({ event }: AxiosProgressEvent): void {
    const request = (event as ProgressEvent<XMLHttpRequest>).target;
    const latest = parseLatestEvent(request?.responseText ?? '');
    if (latest?.type === 'progress') {
      onProgress(latest.completedCount / latest.totalCount);
    }
  }

  const { method, path } = starterLibraryRoutes.import;
  const responseText = await sendHttpRequest<string>({
    method,
    url: path,
    responseType: 'text',
    timeout: 0,
    onDownloadProgress: reportProgress,
  });

  const outcome = parseLatestEvent(responseText);
  if (outcome?.type === 'done') {
    return outcome.createdCount;
  }
  throw new UserFacingError(
    outcome?.type === 'failed' ? outcome.message : 'The import was interrupted. Please try again.',
  );
}

/** Parses the last complete line of newline-delimited JSON. */
function parseLatestEvent(responseText: string): ImportEvent | undefined {
  const line = responseText.split('\n').at(-2);
  return line ? importEventSchema.parse(JSON.parse(line)) : undefined;
}
