import { describe, expect, test } from 'vitest';

import { isReservedDisplayName, normalizeDisplayName } from './displayNames';

describe('normalizeDisplayName', () => {
  test.each([
    ['case', 'Grey Heron', 'gREY hERON'],
    ['Unicode form', 'Zo\u00EB', 'Zoe\u0308'],
    ['width', 'Heron', 'Ｈｅｒｏｎ'],
    ['the forms of a letter', 'Straße', 'STRASSE'],
    ['invisible characters', 'Heron', 'He\u200Bron\u3164'],
    ['spacing', 'Grey Heron', 'Grey \u00A0Heron'],
  ])('ignores %s', (_difference, name, variant) => {
    expect(normalizeDisplayName(variant)).toBe(normalizeDisplayName(name));
  });

  test('keeps accents apart', () => {
    expect(normalizeDisplayName('Zoë')).not.toBe(normalizeDisplayName('Zoe'));
  });
});

describe('isReservedDisplayName', () => {
  test.each([
    'Former member',
    'FORMER_MEMBER 2',
    'F\u043Ermer m\u0435mber',
    'Forrner member',
    'Fac1l1tat0r',
    'Sam (Facilitator)',
    'Fácilitator',
    'Teacher Tom',
    'a.d.m.i.n',
    'Stillpond team',
    'maya brook',
    'M\u0430ya Brook.',
  ])('reserves %j', (name) => {
    expect(isReservedDisplayName(name, ['Maya Brook'])).toBe(true);
  });

  test.each(['Badminton', 'Stafford', 'Maya', 'New member', '静かな池', '🌿🌿'])(
    'allows %j',
    (name) => {
      expect(isReservedDisplayName(name, ['Maya Brook'])).toBe(false);
    },
  );
});
