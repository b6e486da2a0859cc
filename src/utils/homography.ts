import type { Point, Quad, Size } from './geometry';

/** A row-major 3 x 3 projective transform. */
export type Homography = readonly number[];

/**
 * Maps the corners (0, 0), (width, 0), (width, height) and (0, height) to `quad`, using the closed
 * form of the square-to-quadrilateral mapping. `quad` must be convex.
 */
export function createRectangleHomography({ width, height }: Size, quad: Quad): Homography {
  const p0 = quad[0];
  const p1 = quad[1];
  const p2 = quad[2];
  const p3 = quad[3];
  const sumX = p0.x - p1.x + p2.x - p3.x;
  const sumY = p0.y - p1.y + p2.y - p3.y;
  const determinant = (p1.x - p2.x) * (p3.y - p2.y) - (p3.x - p2.x) * (p1.y - p2.y);
  const g = (sumX * (p3.y - p2.y) - (p3.x - p2.x) * sumY) / determinant;
  const h = ((p1.x - p2.x) * sumY - sumX * (p1.y - p2.y)) / determinant;
  // prettier-ignore
  return [
    (p1.x - p0.x + g * p1.x) / width, (p3.x - p0.x + h * p3.x) / height, p0.x,
    (p1.y - p0.y + g * p1.y) / width, (p3.y - p0.y + h * p3.y) / height, p0.y,
    g / width, h / height, 1,
  ];
}

/** Returns the adjugate, which equals the inverse up to scale. */
export function invertHomography([a, b, c, d, e, f, g, h, i]: Homography): Homography {
  // prettier-ignore
  return [
    e * i - f * h, c * h - b * i, b * f - c * e,
    f * g - d * i, a * i - c * g, c * d - a * f,
    d * h - e * g, b * g - a * h, a * e - b * d,
  ];
}

export function applyHomography(matrix: Homography, { x, y }: Point): Point {
  const weight = matrix[6] * x + matrix[7] * y + matrix[8];
  return {
    x: (matrix[0] * x + matrix[1] * y + matrix[2]) / weight,
    y: (matrix[3] * x + matrix[4] * y + matrix[5]) / weight,
  };
}
