import { expect, test } from 'vitest';

import { mergeEdits, pickChanges } from './mergeEdits';

const WEEK_PATHS = ['plan.0', 'plan.1', 'plan.2'];
const base = { title: 'Title', text: 'Text', plan: ['one', 'two'] };

function mergeChanges(local: object, remote: object) {
  return mergeEdits(
    { base, local: { ...base, ...local }, remote: { ...base, ...remote } },
    WEEK_PATHS,
  );
}

test('pickChanges compares by value', () => {
  expect(pickChanges(base, { ...structuredClone(base), title: 'Mine' })).toEqual({ title: 'Mine' });
});

test('changes to different fields are combined', () => {
  expect(mergeChanges({ title: 'Mine' }, { text: 'Theirs' })).toEqual({
    merged: { ...base, title: 'Mine', text: 'Theirs' },
    conflictPaths: [],
  });
});

test('different changes to one field conflict', () => {
  expect(mergeChanges({ text: 'Mine' }, { text: 'Theirs' }).conflictPaths).toEqual(['text']);
});

test('equal changes to one field do not conflict', () => {
  expect(mergeChanges({ text: 'Same' }, { text: 'Same' }).conflictPaths).toEqual([]);
});

test('changes at different nested paths are combined', () => {
  const { merged } = mergeChanges({ plan: ['mine', 'two'] }, { plan: ['one', 'two', 'theirs'] });

  expect(merged.plan).toEqual(['mine', 'two', 'theirs']);
});

test('a removed array element leaves no hole', () => {
  const { merged } = mergeChanges({ plan: ['one'] }, { plan: ['theirs', 'two'] });

  expect(merged.plan).toStrictEqual(['theirs']);
});

test.each([
  ['local', 'Mine'],
  ['remote', 'Theirs'],
  ['both', 'Mine\n\nTheirs'],
] as const)('a conflict that is resolved as %s gives %j', (resolution, expected) => {
  const versions = { base, local: { ...base, text: 'Mine' }, remote: { ...base, text: 'Theirs' } };

  expect(mergeEdits(versions, [], { text: resolution }).merged.text).toBe(expected);
});
