import type { StateCreator, StoreApi } from 'zustand';

type CreateStore = (initializer: StateCreator<unknown>) => StoreApi<unknown>;

const stores = new Set<StoreApi<unknown>>();

/** Wraps zustand's `create` or `createStore`, in its plain and its curried form. */
export function trackStores(createStore: CreateStore) {
  const createTrackedStore: CreateStore = (initializer) => {
    const store = createStore(initializer);
    stores.add(store);
    return store;
  };
  return (initializer?: StateCreator<unknown>) =>
    initializer ? createTrackedStore(initializer) : createTrackedStore;
}

/** Drops everything that the app holds in memory, as the end of its process would. */
export function resetStores() {
  stores.forEach((store) => store.setState(store.getInitialState(), true));
}
