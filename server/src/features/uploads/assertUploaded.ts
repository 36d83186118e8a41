import { createFieldError } from '../../platform/admin/resource';
import type { Database } from '../../platform/database/database';

interface MediaReference {
  /** The request field that holds `key`. */
  field: string;
  key: string | null;
  contentTypePrefix: string;
}

/** Checks that `key` is null or names a stored file of the expected content type. */
export async function assertUploaded(
  db: Database,
  { field, key, contentTypePrefix }: MediaReference,
): Promise<void> {
  if (key === null) {
    return;
  }
  const file = await db
    .selectFrom('mediaFiles')
    .select('contentType')
    .where('key', '=', key)
    .executeTakeFirst();
  if (!file?.contentType.startsWith(contentTypePrefix)) {
    throw createFieldError(field, 'We could not find that file. Please upload it again.');
  }
}
