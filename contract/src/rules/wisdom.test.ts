import { expect, it } from 'vitest';

import { selectWisdomForDay } from './wisdom';

const items = [
  { id: 'first', showOn: null },
  { id: 'dated', showOn: '2027-02-14' },
  { id: 'second', showOn: null },
];

it('prefers the item that is dated for the day', () => {
  expect(selectWisdomForDay(items, '2027-02-14').id).toBe('dated');
});

it('rotates through the undated items on other days', () => {
  const ids = ['2027-01-01', '2027-01-02', '2027-01-03'].map(
    (day) => selectWisdomForDay(items, day).id,
  );

  expect(ids).toEqual(['second', 'first', 'second']);
});

it('returns undefined for an empty list', () => {
  expect(selectWisdomForDay([], '2027-01-01')).toBeUndefined();
});
