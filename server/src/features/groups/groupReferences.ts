import type { Selectable } from 'kysely';

import { createFieldError } from '../../platform/admin/resource';
import type { Database } from '../../platform/database/database';
import type { DB } from '../../platform/database/schema';

/**
 * Returns the group, locked against deletion until the transaction ends.
 *
 * @throws ApiError for the request field `groupId` if it does not exist.
 */
export function requireGroup(db: Database, groupId: string): Promise<Selectable<DB['groups']>> {
  return db
    .selectFrom('groups')
    .selectAll()
    .where('id', '=', groupId)
    .forKeyShare()
    .executeTakeFirstOrThrow(() =>
      createFieldError('groupId', 'That group has been deleted. Please choose another.'),
    );
}
