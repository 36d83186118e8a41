import { expect, test } from 'vitest';

import { providerSchema } from './provider';

const { contactPhone, replyTime } = providerSchema.shape;

test('accepts a phone number that was copied from an address book', () => {
  expect(contactPhone.parse('\u202A+44\u00A0117 496\u20110000\u202C')).toBe('+44 117 496-0000');
});

test('drops the parts of a reply time that its sentence already has', () => {
  expect(replyTime.parse('Within two days.')).toBe('two days');
});
