import { createCircleNormals, type Circle } from '../../../utils/circle';
import type { EdgePoint } from './edgePoints';
import { sumEdgeWeightsMm } from './edgePoints';

/** An inlier's normal is within about 20 degrees of the radius. */
const MIN_NORMAL_COSINE = 0.94;
/** Covers the scatter of edge points and a coin's visible side wall. */
const CIRCLE_TOLERANCE_MM = 0.3;
/** About the arc of a circle round a nipple's tip that lies inside the shaft and so has no edge. */
const ARC_RADIANS = 2.35;
const ARC_COUNT = 16;

export function selectCircleInliers(
  edgePoints: readonly EdgePoint[],
  { center, radius }: Circle,
  toleranceMm = CIRCLE_TOLERANCE_MM,
): EdgePoint[] {
  const minSquare = (radius - toleranceMm) ** 2;
  const maxSquare = (radius + toleranceMm) ** 2;
  return edgePoints.filter((point) => {
    const x = point.x - center.x;
    const y = point.y - center.y;
    const square = x * x + y * y;
    if (square < minSquare || square > maxSquare) return false;
    return Math.abs(x * point.normalX + y * point.normalY) >= MIN_NORMAL_COSINE * Math.sqrt(square);
  });
}

/** Returns the weighted share of the circumference that lies on edges. */
export function getCircleSupport(edgePoints: readonly EdgePoint[], circle: Circle): number {
  return sumEdgeWeightsMm(selectCircleInliers(edgePoints, circle)) / (2 * Math.PI * circle.radius);
}

/** Returns the same share for the least supported arc of `ARC_RADIANS`. */
export function getWeakestArcSupport(
  edgePoints: readonly EdgePoint[],
  circle: Circle,
  toleranceMm?: number,
): number {
  const { center, radius } = circle;
  const inliers = selectCircleInliers(edgePoints, circle, toleranceMm);
  const minProjectionMm = radius * Math.cos(ARC_RADIANS / 2);
  const lengthsMm = createCircleNormals(circle, ARC_COUNT).map(({ direction }) =>
    sumEdgeWeightsMm(
      inliers.filter(
        ({ x, y }) => (x - center.x) * direction.x + (y - center.y) * direction.y > minProjectionMm,
      ),
    ),
  );
  return Math.min(...lengthsMm) / (ARC_RADIANS * radius);
}
