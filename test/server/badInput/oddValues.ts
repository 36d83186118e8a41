import fc from 'fast-check';

/** Text that passes a length check, but that databases, URLs, mail and pages treat specially. */
export const oddTextArbitrary = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1 }),
  fc.constantFrom(
    '',
    '   ',
    'before\0after',
    'lone \uD800 surrogate',
    'two\r\nBcc: lines',
    'it\'s 100% \\_ {a,b} "quoted" $1',
    'trailing backslash\\',
    '<b>markup</b>',
    '\u202Ereversed\u200B',
    '\u0301\u0301\u0301\u0301\u0301',
    '\uFDFA'.repeat(30),
    `a${'😀'.repeat(59)}`,
    '../../name',
    '__proto__',
    'constructor',
  ),
);

export const ODD_DAYS = ['1900-01-01', '2999-12-31', '2099-12-31', '2028-02-29', '2027-03-28'];
export const ODD_INSTANTS = [
  '1900-01-01T00:00:00Z',
  '2999-12-31T23:59:59.999999999-14:00',
  '2027-03-28T01:30:00+23:59',
  `2027-03-28T01:30:00.${'1'.repeat(200)}Z`,
];

export const oddValueArbitrary = fc.oneof(
  oddTextArbitrary,
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom<unknown>(undefined, null, true, [], {}, [null], { toString: null }),
  fc.constantFrom(0, -1, 0.5, 2 ** 31, -(2 ** 31) - 1, 2 ** 53, 1e308, '1e999', '9'.repeat(30)),
  fc.constantFrom('0000-01-01', '2027-02-30', '2027-01-01T24:00:00Z', '24:00', 'Mars/Olympus'),
  fc.constantFrom<unknown>('x'.repeat(5_000), 'x'.repeat(120_000), Array(2_000).fill('x')),
);

export const malformedJsonArbitrary = fc.constantFrom(
  '{',
  '{"__proto__":{"a":1}}',
  '\uFEFF{}',
  '['.repeat(20_000) + ']'.repeat(20_000),
);
