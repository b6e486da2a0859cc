import type { Vector3 } from '../../../utils/cameraPose';
import { fitCircle, type Circle } from '../../../utils/circle';
import type { Point } from '../../../utils/geometry';
import type { Outline } from '../../../utils/measureDiameter';
import {
  createDirection,
  getDirection,
  getPerpendicular,
  translatePoint,
  type Axis,
} from '../../../utils/vector';
import { locateBandPoint, type BandSampler, type ContrastBand } from './contrastBand';
import { findMaximumIndex } from './peaks';

const RAY_COUNT = 64;
const DISC_BAND_MM = 1.8;
const OUTER_FRACTION = 0.75;
const MIN_ROUNDNESS = 0.7;
const ROUND_TOLERANCE_MM = 0.15;

function createNormals({ center, radius }: Circle): Axis[] {
  return Array.from({ length: RAY_COUNT }, (_, index) => {
    const direction = createDirection((2 * Math.PI * index) / RAY_COUNT);
    return { origin: translatePoint(center, direction, radius), direction };
  });
}

export function findRimPoints(band: ContrastBand): Point[] {
  const { normals, columnCount, contrasts } = band;
  const scores = contrasts.map(Math.sqrt);
  const sums = new Float32Array(columnCount);
  scores.forEach((score, index) => (sums[index % columnCount] += score));
  const threshold = OUTER_FRACTION * sums[findMaximumIndex(sums)];
  let column = columnCount - 4;
  while (column > 3 && !(sums[column] >= threshold && sums[column] >= sums[column - 1])) column--;
  return normals.map((_, row) => {
    const start = row * columnCount;
    return locateBandPoint(
      band,
      row,
      findMaximumIndex(contrasts, start + column - 3, start + column + 4) - start,
    );
  });
}

export function fitRim(points: Point[], initial: Circle): Circle & { roundness: number } {
  let circle = fitCircle(points) ?? initial;
  let inliers = points;
  for (const tolerance of [0.25, ROUND_TOLERANCE_MM, ROUND_TOLERANCE_MM]) {
    inliers = points.filter(
      (p) =>
        Math.abs(Math.hypot(p.x - circle.center.x, p.y - circle.center.y) - circle.radius) <
        tolerance,
    );
    circle = fitCircle(inliers) ?? circle;
  }
  return { ...circle, roundness: inliers.length / points.length };
}

export function measureDisc(
  sampleBand: BandSampler,
  approximate: Circle,
  cameraMm: Vector3,
): Outline | null {
  const circle = fitRim(
    findRimPoints(sampleBand(createNormals(approximate), DISC_BAND_MM)),
    approximate,
  );
  if (circle.roundness < MIN_ROUNDNESS) return null;
  const { center, radius } = circle;
  const direction = getPerpendicular(getDirection(center, cameraMm));
  return {
    points: createNormals(circle).map(({ origin }) => origin),
    line: [translatePoint(center, direction, -radius), translatePoint(center, direction, radius)],
    shape: 'flat',
  };
}
