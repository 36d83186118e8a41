import type { StoredCollection } from '../../types/storage';

/** The ids of the records that await upload. Kept apart, so that finding them reads no record. */
export interface Outbox {
  getIds: () => Promise<ReadonlySet<string>>;
  addIds: (ids: readonly string[]) => Promise<void>;
  removeIds: (ids: readonly string[]) => Promise<void>;
}

/** For a guest, who uploads nothing. Signing in marks all of a guest's records for upload. */
export const EMPTY_OUTBOX: Outbox = {
  getIds: () => Promise.resolve(new Set()),
  addIds: () => Promise.resolve(),
  removeIds: () => Promise.resolve(),
};

/** Calls must not overlap. */
export function createOutbox(markers: StoredCollection<true>): Outbox {
  let cachedIds: Set<string> | undefined;

  async function getIds(): Promise<Set<string>> {
    cachedIds ??= new Set(await markers.listIds());
    return cachedIds;
  }

  return {
    getIds,
    async addIds(ids) {
      await markers.writeMany(ids.map((id) => [id, true]));
      ids.forEach((id) => cachedIds?.add(id));
    },
    async removeIds(ids) {
      const pendingIds = await getIds();
      await markers.remove(ids.filter((id) => pendingIds.has(id)));
      ids.forEach((id) => pendingIds.delete(id));
    },
  };
}
