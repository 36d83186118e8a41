import type { ListedWord } from '@stillpond/contract/routes/admin/moderation';
import { getExcerpt } from '@stillpond/contract/rules/excerpt';
import { sql, type SqlBool } from 'kysely';

import { createFieldError } from '../../platform/admin/resource';
import type { Database } from '../../platform/database/database';
import { normalizeWords } from './normalizeWords';

const MAX_ENTRY_COUNT = 5_000;
const MAX_NORMALIZED_LENGTH = 200;
const ENTRY_SEPARATOR = /[,;\t\r\n，、；]/;

export function listWords(db: Database): Promise<ListedWord[]> {
  return db.selectFrom('listedWords').select(['id', 'word']).orderBy('normalizedWord').execute();
}

/** The entries that occur in `text`, spelled as on the list. */
export async function findListedWords(db: Database, text: string): Promise<string[]> {
  const entries = await db
    .selectFrom('listedWords')
    .select('word')
    .where(sql<SqlBool>`strpos(${normalizeWords(text)}, normalized_word) > 0`)
    .orderBy('normalizedWord')
    .execute();
  return entries.map(({ word }) => word);
}

/** Skips entries that are on the list already. `db` is a transaction. */
export async function addWords(db: Database, separatedWords: string): Promise<void> {
  const entries = parseEntries(separatedWords);
  assertEntryCount(entries.length);
  await db
    .insertInto('listedWords')
    .values(entries)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  assertEntryCount((await listWords(db)).length);
}

export async function removeWord(db: Database, wordId: string): Promise<void> {
  await db.deleteFrom('listedWords').where('id', '=', wordId).execute();
}

function parseEntries(separatedWords: string): { word: string; normalizedWord: string }[] {
  const entries = separatedWords
    .split(ENTRY_SEPARATOR)
    .map((word) => ({ word: word.trim(), normalizedWord: normalizeWords(word) }))
    .filter(({ normalizedWord }) => normalizedWord.trim() !== '');
  if (entries.length === 0) {
    throw createFieldError('words', 'Please give at least one word.');
  }

  const longEntry = entries.find((entry) => entry.normalizedWord.length > MAX_NORMALIZED_LENGTH);
  if (longEntry) {
    const advice = 'Please put a comma or a new line between entries.';
    throw createFieldError('words', `“${getExcerpt(longEntry.word)}” is too long. ${advice}`);
  }
  return entries;
}

function assertEntryCount(entryCount: number): void {
  if (entryCount > MAX_ENTRY_COUNT) {
    throw createFieldError('words', `The list can hold ${MAX_ENTRY_COUNT} entries at most.`);
  }
}
