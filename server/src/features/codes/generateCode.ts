import { randomInt } from 'node:crypto';

/** No two of these look alike in print or handwriting, and without vowels they spell no words. */
const ALPHABET = 'CDFHJKMNPQRTWXY34679';
const BLOCK_LENGTH = 4;

/** One of 20^8 codes, such as "M4QT-9XHC". */
export function generateCode(): string {
  return `${generateBlock()}-${generateBlock()}`;
}

function generateBlock(): string {
  const indexes = Array.from({ length: BLOCK_LENGTH }, () => randomInt(ALPHABET.length));
  return indexes.map((index) => ALPHABET[index]).join('');
}
