import { createPhoneLink, isAllowedLink, normalizeScheme } from './links';

test.each(['https://example.org', 'HTTP://example.org', 'mailto:a@example.org', 'tel:116123'])(
  '%s is allowed',
  (url) => {
    expect(isAllowedLink(url)).toBe(true);
  },
);

test.each([
  'javascript:alert(1)',
  'file:///notes.txt',
  'intent://scan/#Intent;end',
  'stillpond://join?next=https://example.org',
  '//example.org',
  '',
])('"%s" is refused', (url) => {
  expect(isAllowedLink(url)).toBe(false);
});

test('normalizeScheme lowers the case of the scheme alone', () => {
  expect(normalizeScheme('Https://example.org/Week1')).toBe('https://example.org/Week1');
});

test.each([
  ['116 123', 'tel:116123'],
  ['(020) 7946-0000', 'tel:02079460000'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
])('%s dials as %s', (phoneNumber, expected) => {
  expect(createPhoneLink(phoneNumber)).toBe(expected);
});
