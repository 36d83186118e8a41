import { expect, it } from 'vitest';

import { normalizeAccessCode } from './accessCode';

it.each([' k7m4-qx9d ', 'K7M4 QX9D', 'k7m4qx9d.', 'K7M4–QX9D', 'Ｋ７Ｍ４－ＱＸ９Ｄ'])(
  'normalizes %j to K7M4QX9D',
  (code) => {
    expect(normalizeAccessCode(code)).toBe('K7M4QX9D');
  },
);
