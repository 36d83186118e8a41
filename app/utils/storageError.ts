/** A write to the phone's storage failed. */
export class StorageError extends Error {
  override readonly name = 'StorageError';
}
