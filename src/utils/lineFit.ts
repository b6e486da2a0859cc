import { createDirection, translatePoint, type Axis } from './vector';
import type { Point } from './geometry';

/** Weighted sums of the coordinates of a point set and of their products. */
export type PointMoments = Record<'weight' | 'x' | 'y' | 'xx' | 'xy' | 'yy', number>;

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

/** Total least squares: the principal axis through the centroid, directed towards positive x. */
export function fitLine({ weight, x, y, xx, xy, yy }: PointMoments): Axis {
  const angle = Math.atan2(2 * (xy * weight - x * y), (xx - yy) * weight - x * x + y * y) / 2;
  return { origin: { x: x / weight, y: y / weight }, direction: createDirection(angle) };
}

/** Sine of the angle from `first` to `second`; positive clockwise with y pointing down. */
export function getCrossingSine(first: Axis, second: Axis): number {
  return first.direction.x * second.direction.y - first.direction.y * second.direction.x;
}

/** Signed distance along `first` from its origin to `second`. Not finite for parallel lines. */
export function getCrossingPosition(first: Axis, second: Axis): number {
  const { origin, direction } = second;
  return (
    ((origin.x - first.origin.x) * direction.y - (origin.y - first.origin.y) * direction.x) /
    getCrossingSine(first, second)
  );
}

export function getPointOnLine({ origin, direction }: Axis, position: number): Point {
  return translatePoint(origin, direction, position);
}
