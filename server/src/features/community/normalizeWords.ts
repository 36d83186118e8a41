import { deburr } from 'es-toolkit';

import { normalizeDisplayName } from '../accounts/displayNames';

/** Symbols, and characters of scripts that are written without spaces. Each counts as a word. */
const STANDALONE_CHARACTER =
  /[\p{S}*@#\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/gu;
const WORD = /[\p{L}\p{M}\p{N}\p{S}*@#]+/gu;

/**
 * The words of `text`, without case, accents or punctuation, and with a space on both sides of
 * each. One result therefore contains another only as whole words.
 */
export function normalizeWords(text: string): string {
  const foldedText = deburr(normalizeDisplayName(text));
  const words = foldedText.replace(STANDALONE_CHARACTER, ' $& ').match(WORD) ?? [];
  return ` ${words.join(' ')} `;
}
