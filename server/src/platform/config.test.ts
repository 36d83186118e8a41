import { expect, test } from 'vitest';

import { parseConfig } from './config';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/stillpond',
  PUBLIC_URL: 'https://app.example.org',
  SMTP_URL: 'smtps://mail.example.org',
  MAIL_FROM: 'hello@example.org',
  SECRET_KEY: '0123456789abcdef0123456789abcdef',
};

test('listens on loopback and trusts no proxy or other origin by default', () => {
  expect(parseConfig(REQUIRED_SETTINGS)).toMatchObject({
    host: '127.0.0.1',
    trustedProxies: [],
    corsOrigins: [],
  });
});

test.each(Object.keys(REQUIRED_SETTINGS))('names %s among the missing settings', (name) => {
  expect(() => parseConfig({})).toThrow(`${name} is not set.`);
});

test.each([
  ['SECRET_KEY', 'too short'],
  ['DATABASE_URL', 'mysql://localhost/stillpond'],
  ['PUBLIC_URL', 'app.example.org'],
  ['PUBLIC_URL', 'https://example.org/stillpond'],
  ['SMTP_URL', 'mail.example.org:25'],
  ['PORT', 'http'],
  ['TRUST_PROXY', 'nginx'],
  ['TRUST_PROXY', '2'],
])('refuses %s=%s', (name, value) => {
  expect(() => parseConfig({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(
    `${name} is not valid.`,
  );
});

test('reads settings as people write them', () => {
  const settings = { PUBLIC_URL: ' https://App.Example.org/\r', PORT: '', LOG_LEVEL: 'WARN' };

  expect(parseConfig({ ...REQUIRED_SETTINGS, ...settings })).toMatchObject({
    publicUrl: 'https://app.example.org',
    port: 4000,
    logLevel: 'warn',
  });
});

test.each([
  ['True', ['loopback', 'linklocal', 'uniquelocal']],
  ['false', []],
  ['10.0.0.5, 192.0.2.0/24', ['10.0.0.5', '192.0.2.0/24']],
])('TRUST_PROXY=%s trusts %j', (value, expectedProxies) => {
  const config = parseConfig({ ...REQUIRED_SETTINGS, TRUST_PROXY: value });

  expect(config.trustedProxies).toEqual(expectedProxies);
});
