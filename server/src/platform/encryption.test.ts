import { expect, test } from 'vitest';

import { decryptBytes, deriveKey, encryptBytes, generateKey } from './encryption';

const key = generateKey();

test('decrypts what it encrypted', () => {
  expect(decryptBytes(key, encryptBytes(key, '静 and calm', 'note 1'), 'note 1').toString()).toBe(
    '静 and calm',
  );
});

test('encrypts the same text differently each time', () => {
  expect(encryptBytes(key, 'text')).not.toEqual(encryptBytes(key, 'text'));
});

test('refuses another key', () => {
  expect(() => decryptBytes(generateKey(), encryptBytes(key, 'text'))).toThrow();
});

test('refuses other associated data', () => {
  expect(() => decryptBytes(key, encryptBytes(key, 'text', 'note 1'), 'note 2')).toThrow();
});

test('derives a different key for each purpose', () => {
  expect(deriveKey('secret', 'mail')).not.toEqual(deriveKey('secret', 'records'));
});
