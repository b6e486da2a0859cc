import type { Point } from './geometry';
import { createDirection, getMeanPoint, translatePoint, type Axis } from './vector';

export type Circle = { center: Point; radius: number };

/** Algebraic (Kåsa) least-squares fit. Null when `points` are collinear or fewer than three. */
export function fitCircle(points: readonly Point[]): Circle | null {
  if (points.length < 3) return null;
  const mean = getMeanPoint(points);
  let xx = 0;
  let xy = 0;
  let yy = 0;
  let xNorm = 0;
  let yNorm = 0;
  points.forEach((point) => {
    const x = point.x - mean.x;
    const y = point.y - mean.y;
    xx += x * x;
    xy += x * y;
    yy += y * y;
    xNorm += x * (x * x + y * y);
    yNorm += y * (x * x + y * y);
  });
  const determinant = 2 * (xx * yy - xy * xy);
  const x = (xNorm * yy - yNorm * xy) / determinant;
  const y = (yNorm * xx - xNorm * xy) / determinant;
  const radius = Math.sqrt(x * x + y * y + (xx + yy) / points.length);
  return Number.isFinite(radius) ? { center: { x: mean.x + x, y: mean.y + y }, radius } : null;
}

/** Returns `count` evenly spaced outward normals, each with its origin on the circle. */
export function createCircleNormals({ center, radius }: Circle, count: number): Axis[] {
  return Array.from({ length: count }, (_, index) => {
    const direction = createDirection((2 * Math.PI * index) / count);
    return { origin: translatePoint(center, direction, radius), direction };
  });
}

/** Returns the points of a square grid, `stepCount` steps to the radius, that lie in the circle. */
export function createCircleGrid({ center, radius }: Circle, stepCount: number): Point[] {
  const step = radius / stepCount;
  const points: Point[] = [];
  for (let row = -stepCount; row <= stepCount; row++) {
    for (let column = -stepCount; column <= stepCount; column++) {
      if (Math.hypot(column, row) > stepCount) continue;
      points.push({ x: center.x + column * step, y: center.y + row * step });
    }
  }
  return points;
}
