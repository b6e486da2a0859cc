import { getDistance, getMidpoint, interpolatePoint, type Point } from './geometry';

export type PolylineSample = Point & { segmentIndex: number };

/** Returns `count` points at equal arc-length steps, at the middle of each step. */
export function resamplePolyline(points: readonly Point[], count: number): PolylineSample[] {
  const lengths = points.slice(1).map((end, index) => getDistance(points[index], end));
  const spacing = lengths.reduce((sum, length) => sum + length, 0) / count;
  const samples: PolylineSample[] = [];
  let position = spacing / 2;
  lengths.forEach((length, segmentIndex) => {
    for (; position < length; position += spacing) {
      const { x, y } = interpolatePoint(
        points[segmentIndex],
        points[segmentIndex + 1],
        position / length,
      );
      samples.push({ x, y, segmentIndex });
    }
    position -= length;
  });
  return samples;
}

/** Applies the binomial kernel [1, 2, 1] / 4 `passCount` times. The two ends stay fixed. */
export function smoothPolyline(points: Point[], passCount: number): Point[] {
  if (passCount === 0) return points;
  const smoothed = points.map((point, index) =>
    index === 0 || index === points.length - 1
      ? point
      : getMidpoint([point, getMidpoint([points[index - 1], points[index + 1]])]),
  );
  return smoothPolyline(smoothed, passCount - 1);
}
