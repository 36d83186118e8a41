import { expect, test } from 'vitest';

import { getClientAddress } from './clientAddress';

test.each([
  ['203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:db8::1', '2001:db8:0:0'],
  ['2001:db8:0:0:ffff::2', '2001:db8:0:0'],
])('%s is counted as %s', (ip, expectedAddress) => {
  expect(getClientAddress({ ip })).toBe(expectedAddress);
});
