import type { MediaFailure } from '../types/playback';
import { hasErrorCode, isConnectionError } from './apiError';
import { StorageError } from './storageError';

export function getMediaFailure(error: unknown): MediaFailure {
  if (error instanceof StorageError) {
    return 'lowStorage';
  }
  if (isConnectionError(error)) {
    return 'offline';
  }
  return hasErrorCode(error, 'not_found') ? 'removed' : 'unknown';
}
