import { getCardEdgeDistanceMm, type CardCalibration } from './cardCalibration';
import { getDistance, interpolatePoint, type Line, type Point } from './geometry';
import { applyHomography } from './homography';

export type TargetShape = 'flat' | 'cylinder';
export type Outline = { points: Point[]; line: Line; shape: TargetShape };
export type LineError = 'off-card' | 'out-of-range';
export type DiameterResult = { ok: true; diameterMm: number } | { ok: false; reason: LineError };

export const MIN_PHOTO_DIAMETER_MM = 5;
export const MAX_PHOTO_DIAMETER_MM = 40;

export type CrossSection = {
  /** Not rounded. */
  diameterMm: number;
  /** The points of the card plane directly below the two line ends. */
  footPointsMm: Line;
};

export function roundToTenth(valueMm: number): number {
  return Math.round(valueMm * 10) / 10;
}

/** Reconstructs the section that `line` spans, with no validation. */
export function getCrossSection(
  { imageToCard, cameraPositionMm: camera }: CardCalibration,
  line: Line,
  shape: TargetShape,
): CrossSection {
  const start = applyHomography(imageToCard, line[0]);
  const end = applyHomography(imageToCard, line[1]);
  const planarMm = getDistance(start, end);
  if (shape === 'flat' || planarMm === 0) {
    return { diameterMm: planarMm, footPointsMm: [start, end] };
  }

  // Viewed along the cylinder's axis, the section is the incircle of the triangle formed by the
  // lens and the two points where the viewing rays meet the card.
  const cameraOffsetMm =
    ((camera.x - start.x) * (end.x - start.x) + (camera.y - start.y) * (end.y - start.y)) /
    planarMm;
  const startRayMm = Math.hypot(cameraOffsetMm, camera.z);
  const endRayMm = Math.hypot(planarMm - cameraOffsetMm, camera.z);
  const semiperimeterMm = (planarMm + startRayMm + endRayMm) / 2;
  return {
    diameterMm: (planarMm * camera.z) / semiperimeterMm,
    // The tangent length from a vertex is the semiperimeter minus the opposite side.
    footPointsMm: [
      interpolatePoint(start, camera, (semiperimeterMm - endRayMm) / startRayMm),
      interpolatePoint(end, camera, (semiperimeterMm - startRayMm) / endRayMm),
    ],
  };
}

/** Returns the diameter rounded to a tenth of a millimetre, the only rounding before sizing. */
export function measureDiameter(
  calibration: CardCalibration,
  line: Line,
  shape: TargetShape,
): DiameterResult {
  const section = getCrossSection(calibration, line, shape);
  if (!section.footPointsMm.every((point) => getCardEdgeDistanceMm(point) >= 0)) {
    return { ok: false, reason: 'off-card' };
  }
  const diameterMm = roundToTenth(section.diameterMm);
  return diameterMm >= MIN_PHOTO_DIAMETER_MM && diameterMm <= MAX_PHOTO_DIAMETER_MM
    ? { ok: true, diameterMm }
    : { ok: false, reason: 'out-of-range' };
}
