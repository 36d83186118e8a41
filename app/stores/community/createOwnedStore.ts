import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { runInBackground } from '../../services/crashService';
import { openCollection } from '../../services/storage/appStorage';
import type { Unsubscribe } from '../../types/subscription';
import { createTaskQueue } from '../../utils/taskQueue';
import { useSessionStore } from '../sessionStore';

interface OwnedState<Value> {
  values: Partial<Record<string, Value>>;
  isLoaded: boolean;
}

export interface OwnedStore<Value> extends Omit<StoreApi<OwnedState<Value>>, 'setState'> {
  getValue: (key: string) => Value | undefined;
  /** Undefined removes the value. A failed write rejects, and the change stays in memory. */
  saveValue: (key: string, value: Value | undefined) => Promise<void>;
  /** Loads the store now, and again whenever someone signs in or out. */
  watchOwner: () => Unsubscribe;
}

function getOwnerId({ member } = useSessionStore.getState()): string | null {
  return member?.id ?? null;
}

/**
 * Stored values that belong to whoever is using the phone. A guest's pass to the member who signs
 * in, and a member's are erased when they leave. `toStoredValue` can shorten a value for storage.
 */
export function createOwnedStore<Value>(
  name: string,
  schema: z.ZodType<Value>,
  toStoredValue: (value: Value) => Value = (value) => value,
): OwnedStore<Value> {
  const rowSchema = z.object({ ownerId: z.string().nullable(), value: schema });
  const collection = openCollection(`community/${name}`, rowSchema);
  const enqueueTask = createTaskQueue();
  const { setState, ...store } = createStore<OwnedState<Value>>(() => ({
    values: {},
    isLoaded: false,
  }));

  async function loadValues(ownerId: string | null): Promise<void> {
    const storedValues: Record<string, Value> = {};
    try {
      for (const [key, row] of await collection.readAll()) {
        if (row.ownerId === ownerId) {
          storedValues[key] = row.value;
        } else if (row.ownerId === null) {
          storedValues[key] = row.value;
          await collection.write(key, { ...row, ownerId });
        } else {
          await collection.remove([key]);
        }
      }
    } finally {
      if (ownerId === getOwnerId()) {
        setState(({ values }) => ({ values: { ...storedValues, ...values }, isLoaded: true }));
      }
    }
  }

  function reloadValues(): void {
    const ownerId = getOwnerId();
    setState(store.getInitialState());
    runInBackground(
      enqueueTask(() => loadValues(ownerId)),
      'loadOwnedStore',
    );
  }

  return {
    ...store,
    getValue: (key) => store.getState().values[key],
    saveValue(key, value) {
      const ownerId = getOwnerId();
      setState(({ values }) => ({ values: { ...values, [key]: value } }));
      return enqueueTask(() =>
        value === undefined
          ? collection.remove([key])
          : collection.write(key, { ownerId, value: toStoredValue(value) }),
      );
    },
    watchOwner() {
      reloadValues();
      return useSessionStore.subscribe((session, previousSession) => {
        if (getOwnerId(session) !== getOwnerId(previousSession)) {
          reloadValues();
        }
      });
    },
  };
}
