import { formatSummary } from '../../../src/utils/formatting';
import { findSessionPair } from '../../../src/utils/measurement';
import { findSharedSizeMm, getTableCoverage, recommendSize } from '../../../src/utils/sizing';
import { createMeasurement } from '../../support/measurements';

const SIZES = [13, 15, 17, 19, 21, 24, 27, 30, 36];
const ALL_TENTHS = Array.from({ length: 351 }, (_, index) => 50 + index);

describe('every tenth from 5.0 to 40.0', () => {
  test('starts at the smallest size with 2 mm of clearance, or at the largest size', () => {
    for (const tenths of ALL_TENTHS) {
      const { startingSizeMm } = recommendSize(tenths / 10);
      const smallerSize = SIZES[SIZES.indexOf(startingSizeMm) - 1] ?? 0;
      expect(SIZES).toContain(startingSizeMm);
      expect(startingSizeMm * 10).toBeGreaterThanOrEqual(Math.min(360, tenths + 20));
      expect(smallerSize * 10).toBeLessThan(tenths + 20);
    }
  });

  test('has a range of the starting size and every size with 1 to 4 mm of clearance', () => {
    for (const tenths of ALL_TENTHS) {
      const { startingSizeMm, rangeMinMm, rangeMaxMm } = recommendSize(tenths / 10);
      for (const size of SIZES) {
        const clearance = size * 10 - tenths;
        expect(size >= rangeMinMm && size <= rangeMaxMm).toBe(
          size === startingSizeMm || (clearance >= 10 && clearance <= 40),
        );
      }
    }
  });

  test('is classified against the table at the documented limits', () => {
    const getLimits = (coverage) => {
      const matches = ALL_TENTHS.filter((tenths) => getTableCoverage(tenths / 10) === coverage);
      return [matches[0], matches.at(-1), matches.length];
    };
    expect(getLimits('below-table')).toEqual([50, 89, 40]);
    expect(getLimits('between-sizes')).toEqual([281, 319, 39]);
    expect(getLimits('above-table')).toEqual([341, 400, 60]);
  });

  test('never shares a size with under 1 mm of clearance on either side', () => {
    const sizings = ALL_TENTHS.map((tenths) => recommendSize(tenths / 10));
    const violations = sizings.flatMap((left) =>
      sizings.filter(
        (right) =>
          (findSharedSizeMm(left, right) ?? Infinity) <
          Math.max(left.diameterMm, right.diameterMm) + 1,
      ),
    );
    expect(violations).toEqual([]);
  });
});

test.each([
  [17, 18.5, 21],
  [17, 17.4, 19],
  [17.4, 17.6, 21],
  [15, 22, null],
  [34.1, 33, null],
  [8.9, 10, null],
  [9, 10, 13],
])('the size shared by %s mm and %s mm is %s', (leftMm, rightMm, expected) => {
  expect(findSharedSizeMm(recommendSize(leftMm), recommendSize(rightMm))).toBe(expected);
});

describe('summary', () => {
  const left = createMeasurement(0);
  const createRight = (diameterMm) =>
    createMeasurement(1, { side: 'right', diameterMm, sessionId: left.sessionId });

  test.each([
    [[createRight(33)], 'Right: 33.0 mm measured, try 36 mm (range 36).'],
    [
      [left, createRight(35)],
      'Left: 17.0 mm measured, try 19 mm (range 19–21). Right: 35.0 mm. Above table — ask a lactation consultant.',
    ],
  ])('case %# names no size above the table and no one-size range', (measurements, expected) => {
    expect(formatSummary(measurements)).toBe(
      `Flange size summary — ${expected} Estimate only; not medical advice.`,
    );
  });

  test('pairs records of one session only while they are one left and one right', () => {
    const right = createRight(18);
    const unrelated = createMeasurement(2, { side: 'right' });
    expect(findSessionPair(right, [unrelated, right, left])).toEqual([left, right]);
    expect(findSessionPair(left, [unrelated, { ...right, side: 'left' }, left])).toEqual([left]);
  });
});
