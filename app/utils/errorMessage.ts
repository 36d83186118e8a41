import { i18n } from '../configs/i18n';
import { ApiError, hasErrorCode } from './apiError';
import { StorageError } from './storageError';

const FIRST_SERVER_FAULT_STATUS = 500;

function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status !== null &&
    error.status < FIRST_SERVER_FAULT_STATUS &&
    !hasErrorCode(error, 'invalid_response')
  );
}

/** What to tell a person about any failure. */
export function getErrorMessage(error: unknown): string {
  const t = i18n.getFixedT(null, 'errors');
  if (error instanceof StorageError) {
    return t('storage');
  }
  if (hasErrorCode(error, 'network_error')) {
    return t('unreachable');
  }
  if (hasErrorCode(error, 'timeout')) {
    return t('timeout');
  }
  if (hasErrorCode(error, 'unauthenticated')) {
    return t('signInExpired');
  }
  return isRefusal(error) ? error.message : t('unexpected');
}
