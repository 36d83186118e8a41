import { expect, test } from 'vitest';

import { getExcerpt } from './excerpt';

test('keeps a short text whole', () => {
  expect(getExcerpt(' Please bring a blanket. ')).toBe('Please bring a blanket.');
});

test('cuts a long text between words', () => {
  expect(getExcerpt('breath '.repeat(20))).toMatch(/ breath…$/);
});

test('cuts a text without spaces at the limit', () => {
  expect(getExcerpt('静'.repeat(100))).toBe(`${'静'.repeat(80)}…`);
});
