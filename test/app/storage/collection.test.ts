import { createCollection } from '@stillpond/app/services/storage/collection';
import { migrateStorage } from '@stillpond/app/services/storage/migrations';
import { StorageError } from '@stillpond/app/utils/storageError';
import { z } from 'zod';

import { FakeKeyValueStore } from '../doubles/keyValueStore';

let store: FakeKeyValueStore;

const openCounts = (name = 'counts') => createCollection(store, name, z.number());

beforeEach(() => {
  store = new FakeKeyValueStore();
});

describe('a collection', () => {
  beforeEach(() => openCounts().writeMany(Object.entries({ first: 1, second: 2 })));

  it('does not see a collection whose name starts with its own', async () => {
    expect(await openCounts('count').listIds()).toEqual([]);
  });

  it('rejects a write that fails', async () => {
    store.isFull = true;

    await expect(openCounts().write('third', 3)).rejects.toBeInstanceOf(StorageError);
  });

  it.each(['{"cut off', '"not a number"'])('skips and keeps the row %s', async (json) => {
    store.rows.set('counts#first', json);

    expect(await openCounts().readAll()).toEqual(new Map([['second', 2]]));
    expect(store.rows.get('counts#first')).toBe(json);
  });

  it('reads the rest when one row fails its batch', async () => {
    store.unreadableKeys.add('counts#first');

    expect(await openCounts().readAll()).toEqual(new Map([['second', 2]]));
  });

  it('rejects, and does not look empty, when no row can be read', async () => {
    store.unreadableKeys.add('counts#first').add('counts#second');

    await expect(openCounts().readAll()).rejects.toThrow();
  });
});

describe('migrateStorage', () => {
  it('runs each migration once, in order', async () => {
    const calls: number[] = [];
    const migrations = [2, 3].map((version) => async () => void calls.push(version));

    await migrateStorage(store, migrations);
    await migrateStorage(store, migrations);

    expect(calls).toEqual([2, 3]);
  });

  it('resumes at the migration that was interrupted', async () => {
    const migrations = [jest.fn(), jest.fn().mockRejectedValueOnce(new Error('Killed'))];
    await expect(migrateStorage(store, migrations)).rejects.toThrow();

    await migrateStorage(store, migrations);

    expect(migrations.map(({ mock }) => mock.calls.length)).toEqual([1, 2]);
  });
});
