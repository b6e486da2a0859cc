import { getDistance, type Point } from './geometry';

/** The line through (`x`, `y`) along a unit direction. Positions on it are measured from there. */
export type InfiniteLine = Point & { directionX: number; directionY: number };

/** Weighted sums of the coordinates of a point set and of their products. */
export type PointMoments = Record<'weight' | 'x' | 'y' | 'xx' | 'xy' | 'yy', number>;

export function createLineThrough(start: Point, end: Point): InfiniteLine {
  const length = getDistance(start, end);
  return {
    x: start.x,
    y: start.y,
    directionX: (end.x - start.x) / length,
    directionY: (end.y - start.y) / length,
  };
}

export function getPointOnLine(line: InfiniteLine, position: number): Point {
  return { x: line.x + line.directionX * position, y: line.y + line.directionY * position };
}

/** Position on `line` of the orthogonal projection of `point`. */
export function getPositionOnLine(line: InfiniteLine, point: Point): number {
  return (point.x - line.x) * line.directionX + (point.y - line.y) * line.directionY;
}

/** Positive to the right of the direction, with y pointing down. */
export function getSignedDistance(line: InfiniteLine, point: Point): number {
  return (point.y - line.y) * line.directionX - (point.x - line.x) * line.directionY;
}

/** The coordinates are not finite when the lines are parallel. */
export function intersectLines(first: InfiniteLine, second: InfiniteLine): Point {
  const sine = first.directionX * second.directionY - first.directionY * second.directionX;
  return getPointOnLine(first, getSignedDistance(second, first) / sine);
}

export function createMoments(): PointMoments {
  return { weight: 0, x: 0, y: 0, xx: 0, xy: 0, yy: 0 };
}

export function addPoint(moments: PointMoments, x: number, y: number, weight: number): void {
  moments.weight += weight;
  moments.x += weight * x;
  moments.y += weight * y;
  moments.xx += weight * x * x;
  moments.xy += weight * x * y;
  moments.yy += weight * y * y;
}

export function mergeMoments(a: PointMoments, b: PointMoments): PointMoments {
  return {
    weight: a.weight + b.weight,
    x: a.x + b.x,
    y: a.y + b.y,
    xx: a.xx + b.xx,
    xy: a.xy + b.xy,
    yy: a.yy + b.yy,
  };
}

/** Total least squares: the principal axis through the centroid. */
export function fitLine({ weight, x, y, xx, xy, yy }: PointMoments): InfiniteLine {
  const angle = Math.atan2(2 * (xy * weight - x * y), (xx - yy) * weight - x * x + y * y) / 2;
  return { x: x / weight, y: y / weight, directionX: Math.cos(angle), directionY: Math.sin(angle) };
}
