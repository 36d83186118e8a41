import { expect, test } from 'vitest';

import { decrypt, deriveKey, encrypt, generateKey } from './encryption';

const key = generateKey();

test('decrypts what it encrypted', () => {
  expect(decrypt(key, encrypt(key, '静 and calm', 'note 1'), 'note 1').toString()).toBe(
    '静 and calm',
  );
});

test('encrypts the same text differently each time', () => {
  expect(encrypt(key, 'text')).not.toEqual(encrypt(key, 'text'));
});

test('refuses another key', () => {
  expect(() => decrypt(generateKey(), encrypt(key, 'text'))).toThrow();
});

test('refuses other associated data', () => {
  expect(() => decrypt(key, encrypt(key, 'text', 'note 1'), 'note 2')).toThrow();
});

test('derives a different key for each purpose', () => {
  expect(deriveKey('secret', 'mail')).not.toEqual(deriveKey('secret', 'records'));
});
