export const MIN_TYPED_DIAMETER_MM = 8;
export const MAX_TYPED_DIAMETER_MM = 35;

export type DiameterInputError =
  'empty' | 'too-precise' | 'wrong-unit' | 'multiple-numbers' | 'out-of-range' | 'not-a-number';

export type ParsedDiameter =
  { ok: true; diameterMm: number } | { ok: false; reason: DiameterInputError };

const FULL_WIDTH_OFFSET = 0xfee0;
const NUMBER = String.raw`(?:\d+\.?\d*|\.\d+)`;
const MILLIMETRES = String.raw`(?: ?(?:mms?|mill?imet(?:er|re)s?|㎜|мм|مم|ملم|میلی ?متر|ミリ|毫米)\.?)?`;
const SINGLE_NUMBER_PATTERN = new RegExp(`^([+-]?${NUMBER})${MILLIMETRES}$`);
const MULTIPLE_NUMBERS_PATTERN = new RegExp(
  `^${NUMBER}${MILLIMETRES}(?: ?(?:[-~;&]|to|or|and) ?|\\.? )${NUMBER}${MILLIMETRES}$`,
);
const OTHER_UNIT_PATTERN =
  /\d ?[/⁄] ?\d|[¼-¾⅐-⅞]|\d\.? ?(?:cms?|㎝|centimet(?:er|re)s?|in|inch(?:es)?|["”″]|'')\.?$/;
/** No valid entry is longer; the limit bounds the patterns' backtracking on pasted text. */
const MAX_INPUT_LENGTH = 40;

/** NFKC is not used, because it would turn a superscript or a fraction into further digits. */
function normalizeInput(text: string): string {
  return (
    text
      .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '')
      .replace(/[！-～]/g, (character) =>
        String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
      )
      // Persian writes the decimal separator as a slash.
      .replace(/([۰-۹])\/(?=[۰-۹])/g, '$1.')
      // Both digit blocks start at a multiple of 16.
      .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/[,٫،。、·]/g, '.')
      .replace(/[‐-―−〜]/g, '-')
      .replace(/\s+/g, ' ')
      .trim()
      .toLowerCase()
  );
}

function classifyInvalidInput(input: string): DiameterInputError {
  if (input === '') return 'empty';
  if (OTHER_UNIT_PATTERN.test(input)) return 'wrong-unit';
  return MULTIPLE_NUMBERS_PATTERN.test(input) ? 'multiple-numbers' : 'not-a-number';
}

export function parseDiameter(text: string): ParsedDiameter {
  const input = normalizeInput(text);
  if (input.length > MAX_INPUT_LENGTH) return { ok: false, reason: 'not-a-number' };
  const numberText = SINGLE_NUMBER_PATTERN.exec(input)?.[1];
  if (numberText === undefined) return { ok: false, reason: classifyInvalidInput(input) };

  const diameterMm = Number(numberText);
  // A value this small is plausible only in centimetres or inches.
  if (diameterMm > 0 && diameterMm <= MAX_TYPED_DIAMETER_MM / 10)
    return { ok: false, reason: 'wrong-unit' };
  if (diameterMm < MIN_TYPED_DIAMETER_MM || diameterMm > MAX_TYPED_DIAMETER_MM) {
    return { ok: false, reason: 'out-of-range' };
  }
  if (/\.\d0*[1-9]/.test(numberText)) return { ok: false, reason: 'too-precise' };
  return { ok: true, diameterMm };
}
