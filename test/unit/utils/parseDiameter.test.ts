import * as fc from 'fast-check';
import { parseDiameter } from '../../../src/utils/parseDiameter';

const ACCEPTED = {
  8: ['8'],
  35: ['35.0'],
  17: [
    '17',
    ' 17 ',
    '17.',
    '017',
    '17 mm',
    '17MM',
    '17 millimeters',
    '17 millimetres',
    '１７',
    '１７ｍｍ',
    '١٧',
    '۱۷',
    '\u200f17\u00a0mm\n',
    '+17',
  ],
  17.5: [
    '17.5',
    '17,5',
    '17.50',
    '１７．５',
    '１７，５',
    '17。5',
    '١٧٫٥',
    '۱۷٫۵',
    '۱۷/۵',
    '17,5 mm.',
  ],
};

const REJECTED = {
  empty: ['', '  '],
  'too-precise': ['17.55', '17.501'],
  'wrong-unit': ['1.7', '1,7 cm', '5/8', '0.7 in', '17 cm', '1 1/8', '¾', '1½', '0.75"'],
  'multiple-numbers': ['17-19', '17 – 19 mm', '17 19', '17, 19', '17 to 19', '1 7'],
  'out-of-range': ['40', '7.9', '-17', '−17', '35.1', '0'],
  'not-a-number': ['1e1', '0x11', '34D', 'abc', '.', '17.5.1', '2²', 'Infinity', 'mm'],
};

const flattenTable = (table) =>
  Object.entries(table).flatMap(([expected, inputs]) => inputs.map((input) => [input, expected]));

test.each(flattenTable(ACCEPTED))('%j is %s mm', (input, expected) => {
  expect(parseDiameter(input)).toEqual({ ok: true, diameterMm: Number(expected) });
});

test.each(flattenTable(REJECTED))('%j is rejected as %s', (input, reason) => {
  expect(parseDiameter(input)).toEqual({ ok: false, reason });
});

test('a very long entry is rejected', () => {
  expect(parseDiameter(`${'1'.repeat(1e6)}x`)).toEqual({ ok: false, reason: 'not-a-number' });
});

test('any accepted entry is a whole number of tenths from 8 to 35', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'0112239.,- m'), maxLength: 6 });
  fc.assert(
    fc.property(
      textArbitrary.map(parseDiameter).filter(({ ok }) => ok),
      ({ diameterMm }) => {
        expect(String(diameterMm)).toMatch(/^(([89]|[12]\d|3[0-4])(\.\d)?|35)$/);
      },
    ),
  );
});
