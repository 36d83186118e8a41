import { expect, test } from 'vitest';

import { normalizeWords } from './normalizeWords';

test.each([
  ['another case', 'idiot', 'What an IDIOT'],
  ['punctuation around it', 'idiot', '"idiot!"'],
  ['emphasis around it', 'idiot', '*idiot*'],
  ['an emoji beside it', 'idiot', 'idiot😠'],
  ['an added accent', 'idiot', 'ídiøt'],
  ['a missing accent', 'imbécile', 'imbecile'],
  ['a decomposed accent', 'imb\u00E9cile', 'imbe\u0301cile'],
  ['full-width letters', 'idiot', 'ｉｄｉｏｔ'],
  ['an invisible character inside', 'idiot', 'id\u200Biot'],
  ['a letter with two forms', 'Scheiße', 'SCHEISSE'],
  ['a line break inside a phrase', 'buy now', 'Buy\r\n  now'],
  ['symbols for letters', 'a$$', 'you a$$'],
  ['no spaces around it in Chinese', '笨蛋', '你是笨蛋吗'],
])('finds an entry with %s', (_variation, entry, text) => {
  expect(normalizeWords(text)).toContain(normalizeWords(entry));
});

test.each([
  ['ass', 'My first class'],
  ['kill', 'A new skill'],
  ['buy now', 'Buy nowhere else'],
  ['a$$', 'A quiet day'],
  ['a**', 'A quiet day'],
])('does not find "%s" in "%s"', (entry, text) => {
  expect(normalizeWords(text)).not.toContain(normalizeWords(entry));
});
