import { readFile, realpath } from 'node:fs/promises';
import path from 'node:path';

import { parse, stringify, type YAMLError } from 'yaml';
import type { z } from 'zod';

import { ApiError } from '../../platform/errors';

const FRONT_MATTER_PATTERN = /^(\s*---[ \t]*\n.*?\n)---[ \t]*(?:\n\n?|$)(.*?)\n?$/s;
/** Text that is pasted from a web page can have one after a key, where YAML needs a space. */
const KEY_WITH_NO_BREAK_SPACE = /^([ -]*[a-z]\w*:)\u00A0/gm;
const ENCODING_BY_BYTE_ORDER_MARK: Record<string, string> = { fffe: 'utf-16le', feff: 'utf-16be' };
const QUOTATION_MESSAGE = 'Please put quotation marks around this text.';

/** `parts` go from the file to the field to what is wrong with it. */
export function createPackError(...parts: string[]): ApiError {
  return new ApiError('invalid_pack', parts.filter(Boolean).join(': '));
}

/** The real path of a file inside the pack, or null. A symbolic link cannot lead outside it. */
export async function resolvePackFile(directory: string, file: string): Promise<string | null> {
  const filePath = path.resolve(directory, file.replaceAll('\\', '/'));
  const realPath = await realpath(filePath).catch(() => null);
  return realPath?.startsWith((await realpath(directory)) + path.sep) ? realPath : null;
}

/** Reads YAML, or else front matter whose following text becomes the field `body`. */
export async function readPackFile(directory: string, file: string): Promise<unknown> {
  const filePath = await resolvePackFile(directory, file);
  if (filePath === null) {
    throw createPackError(file, `There is no such file in ${directory}.`);
  }
  const text = decodeText(await readFile(filePath), file);
  if (file.toLowerCase().endsWith('.yaml')) {
    return parseYaml(text, file);
  }

  const [, frontMatter, body] = FRONT_MATTER_PATTERN.exec(text) ?? [];
  if (!frontMatter) {
    throw createPackError(file, 'Please start with fields between two --- lines.');
  }
  return Object.assign({}, parseYaml(frontMatter, file), { body });
}

/** The inverse of `readPackFile`. Null fields are left out. */
export function formatPackFile(value: object): string {
  if (!('body' in value)) {
    return stringify(value, (_key, field: unknown) => field ?? undefined, {
      aliasDuplicateObjects: false,
    });
  }
  const { body, ...frontMatter } = value;
  return `---\n${formatPackFile(frontMatter)}---\n\n${String(body)}\n`;
}

export function parseFields<Fields>(
  schema: z.ZodType<Fields>,
  value: unknown,
  source: string,
): Fields {
  const result = schema.safeParse(value, { reportInput: true });
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  // Authors count weeks and list items from 1.
  const field = issue?.path.map((key) => (typeof key === 'number' ? key + 1 : key)).join('.');
  throw createPackError(source, field ?? '', issue ? describeIssue(issue) : '');
}

/** YAML reads an unquoted title such as 1984 as a number. */
function describeIssue(issue: z.core.$ZodIssue): string {
  const expectsText = issue.code === 'invalid_type' && issue.expected === 'string';
  return expectsText && typeof issue.input === 'number' ? QUOTATION_MESSAGE : issue.message;
}

function decodeText(bytes: Buffer, file: string): string {
  const encoding = ENCODING_BY_BYTE_ORDER_MARK[bytes.toString('hex', 0, 2)] ?? 'utf-8';
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  } catch {
    throw createPackError(file, 'Please save this file with the UTF-8 encoding.');
  }
}

function parseYaml(text: string, file: string): unknown {
  try {
    return parse(text.replace(KEY_WITH_NO_BREAK_SPACE, '$1 '));
  } catch (error) {
    const { code, message } = error as YAMLError;
    const hint = code === 'BLOCK_AS_IMPLICIT_KEY' ? QUOTATION_MESSAGE : '';
    throw createPackError(file, message + hint);
  }
}
