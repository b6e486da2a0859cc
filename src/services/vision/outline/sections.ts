import { getDistance, type Point } from '../../../utils/geometry';
import { convertToAxisCoordinates, type Axis } from '../../../utils/vector';
import { findMaximumIndex } from '../peaks';
import type { Contour } from './traceContour';

/** Finer than the spacing of the contour's points. */
export const SECTION_STEP_MM = 0.25;

/** A chord of the contour across an axis, in axis coordinates. */
export type Section = {
  positionMm: number;
  /** Signed distance of the chord's midpoint from the axis. */
  centerMm: number;
  widthMm: number;
  /** The edge support of the chord's weaker end. */
  support: number;
  /** Mean cosine of the angle between the axis and the contour at the chord's ends. */
  alignment: number;
};

type Crossing = Point & Pick<Section, 'support' | 'alignment'>;

/**
 * Cuts the contour at equal steps from the tip towards the base. With a non-zero `shear`, the chords
 * advance along the axis by that much per unit of their length.
 */
export function cutSections({ points, supports }: Contour, axis: Axis, shear = 0): Section[] {
  const axisPoints = points.map((point) => {
    const { x, y } = convertToAxisCoordinates(axis, point);
    return { x: x - shear * y, y };
  });
  const tipIndex = findMaximumIndex(axisPoints.map(({ x }) => x));

  function findCrossings(step: 1 | -1): Crossing[] {
    const crossings: Crossing[] = [];
    let x = axisPoints[tipIndex].x - SECTION_STEP_MM;
    for (let index = tipIndex; axisPoints[index + step]; index += step) {
      const start = axisPoints[index];
      const end = axisPoints[index + step];
      const alignment = (start.x - end.x) / getDistance(start, end);
      for (; x > end.x; x -= SECTION_STEP_MM) {
        const y = start.y + ((end.y - start.y) * (x - start.x)) / (end.x - start.x);
        crossings.push({ x, y, support: supports[index], alignment });
      }
    }
    return crossings;
  }

  const rightCrossings = findCrossings(1);
  return findCrossings(-1)
    .slice(0, rightCrossings.length)
    .map((left, index) => {
      const right = rightCrossings[index];
      return {
        positionMm: left.x,
        centerMm: (left.y + right.y) / 2,
        widthMm: right.y - left.y,
        support: Math.min(left.support, right.support),
        alignment: (left.alignment + right.alignment) / 2,
      };
    });
}
