import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { z } from 'zod';

import { OperatorError } from './errors';

const MIN_SECRET_KEY_LENGTH = 32;
const PRIVATE_ADDRESS_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

type Environment = Record<string, string | undefined>;

export interface Config {
  databaseUrl: string;
  databasePoolSize: number;
  host: string;
  port: number;
  /** An origin, with no trailing slash. */
  publicUrl: string;
  mediaDirectory: string;
  smtpUrl: string;
  mailFrom: string;
  secretKey: string;
  /** The addresses whose X-Forwarded-* headers are believed. */
  trustedProxies: string[];
  corsOrigins: string[];
  logLevel: 'debug' | 'info' | 'warn' | 'error' | 'silent';
}

const listSchema = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

const originSchema = z
  .url({ protocol: /^https?$/, abort: true })
  .refine((url) => new URL(url).pathname === '/')
  .transform((url) => new URL(url).origin);

const proxySchema = z.union([
  z.enum(PRIVATE_ADDRESS_RANGES),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

/** Each description completes the sentence "Set it to …". */
const SETTING_SCHEMAS = {
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe('an address such as postgres://user:password@localhost:5432/stillpond'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10).describe('2 or more'),
  HOST: z.string().default('127.0.0.1').describe('an address of this machine'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000).describe('a port number'),
  PUBLIC_URL: originSchema.describe('an address with no path, such as https://app.example.org'),
  MEDIA_DIR: z
    .string()
    .default('media')
    .transform((directory) => path.resolve(directory))
    .describe('a directory'),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./ })
    .describe('an address such as smtps://user:password@mail.example.org:465'),
  MAIL_FROM: z
    .string()
    .regex(/^.+@.+$/)
    .describe('a sender such as "Stillpond <hello@example.org>"'),
  SECRET_KEY: z
    .string()
    .min(MIN_SECRET_KEY_LENGTH)
    .describe(`${MIN_SECRET_KEY_LENGTH} or more random characters (openssl rand -hex 32)`),
  TRUST_PROXY: z
    .union([
      // "true" trusts private addresses only. Trusting all would let a caller pick its address.
      z.stringbool().transform((isTrusted) => (isTrusted ? PRIVATE_ADDRESS_RANGES : [])),
      listSchema.pipe(z.array(proxySchema)),
    ])
    .default([])
    .describe("true, false, or the proxies' addresses"),
  CORS_ORIGINS: listSchema
    .pipe(z.array(originSchema))
    .default([])
    .describe('a list of origins such as http://localhost:8081'),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent']))
    .default('info')
    .describe('debug, info, warn, error or silent'),
};

type SettingName = keyof typeof SETTING_SCHEMAS;
type Settings = { [Name in SettingName]: z.output<(typeof SETTING_SCHEMAS)[Name]> };

/** The process environment, over the `.env` file of the working directory if there is one. */
export function readEnvironment(): Environment {
  const fileText = existsSync('.env') ? new TextDecoder().decode(readFileSync('.env')) : '';
  return { ...parseEnv(fileText), ...process.env };
}

/** @throws OperatorError with one line for each of `names` that is missing or invalid. */
export function parseSettings<Name extends SettingName>(
  environment: Environment,
  names: Name[],
): Pick<Settings, Name> {
  const problems: string[] = [];
  const entries = names.map((name) => {
    const schema = SETTING_SCHEMAS[name];
    const text = environment[name]?.trim() ?? '';
    const result = schema.safeParse(text === '' ? undefined : text);
    if (!result.success) {
      const state = text === '' ? 'not set' : 'not valid';
      problems.push(`${name} is ${state}. Set it to ${String(schema.description)}.`);
    }
    return [name, result.data];
  });
  if (problems.length > 0) {
    throw new OperatorError(problems.join('\n'));
  }
  return Object.fromEntries(entries) as Pick<Settings, Name>;
}

export function parseConfig(environment: Environment): Config {
  const settings = parseSettings(environment, Object.keys(SETTING_SCHEMAS) as SettingName[]);
  return {
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    host: settings.HOST,
    port: settings.PORT,
    publicUrl: settings.PUBLIC_URL,
    mediaDirectory: settings.MEDIA_DIR,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    secretKey: settings.SECRET_KEY,
    trustedProxies: settings.TRUST_PROXY,
    corsOrigins: settings.CORS_ORIGINS,
    logLevel: settings.LOG_LEVEL,
  };
}
