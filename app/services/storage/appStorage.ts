import type { z } from 'zod';

import type { KeyValueStore, StoredCollection, StoredValue } from '../../types/storage';
import { getServices } from '../appServices';
import { createCollection } from './collection';

/** Looks the store up on each call, so that a module can declare its collections on import. */
const appStore: KeyValueStore = {
  getAllKeys: () => getServices().keyValueStore.getAllKeys(),
  getItem: (key) => getServices().keyValueStore.getItem(key),
  multiGet: (keys) => getServices().keyValueStore.multiGet(keys),
  multiSet: (rows) => getServices().keyValueStore.multiSet(rows),
  multiRemove: (keys) => getServices().keyValueStore.multiRemove(keys),
};

export function openCollection<Value>(
  name: string,
  schema: z.ZodType<Value>,
): StoredCollection<Value> {
  return createCollection(appStore, name, schema);
}

export function openStoredValue<Value>(name: string, schema: z.ZodType<Value>): StoredValue<Value> {
  const values = openCollection('values', schema);
  return {
    read: () => values.read(name),
    write: (value) => values.write(name, value),
    remove: () => values.remove([name]),
  };
}
