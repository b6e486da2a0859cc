import { CARD_SIZE_MM } from '../../../utils/cardCalibration';
import { getFocalLengthPx, type FrameGeometry } from '../../../utils/frame';
import { getSignedArea, isConvex, mapQuad, type Quad } from '../../../utils/geometry';
import {
  applyHomography,
  createRectangleHomography,
  type Homography,
} from '../../../utils/homography';

/** Well under the area that can be calibrated, so that the user can be told to move closer. */
export const MIN_AREA_FRACTION = 0.03;
/** Typical relative error of the side ratio, and skew in radians, from lens distortion and flex. */
const ANISOTROPY_DEVIATION = 0.015;
/** Typical error in the logarithm of the focal length, from another lens, zoom or cropping. */
const LOG_FOCAL_DEVIATION = 0.2;
/** 0.74 to 2.5 times the focal length, likeliest first, in steps that barely change the shape. */
const LOG_FOCAL_SCALES = Array.from({ length: 25 }, (_, index) => 0.05 * index - 0.3).sort(
  (a, b) => Math.abs(a) - Math.abs(b),
);
const SQUARED_FOCAL_SCALES = LOG_FOCAL_SCALES.map((logScale) => Math.exp(2 * logScale));
/** In deviations. No evidence from edges or corners outweighs a larger error. */
const MAX_SHAPE_ERROR = 10;

/** Corners in clockwise order, with a long edge first. */
export type CardQuad = Quad;

/** Side coordinates are millimetres from a corner: x along the side and y into the card. */
export type CardSide = { lengthMm: number; toImage: Homography };

/** The side that leaves corner `index` clockwise (`winding` 1) or anticlockwise (-1). */
export function getCardSide(corners: CardQuad, index: number, winding: 1 | -1 = 1): CardSide {
  const isLong = (index % 2 === 0) === (winding === 1);
  const size = isLong ? CARD_SIZE_MM : { width: CARD_SIZE_MM.height, height: CARD_SIZE_MM.width };
  const reordered = mapQuad(corners, (_, step) => corners[(index + 4 + winding * step) % 4]);
  return { lengthMm: size.width, toImage: createRectangleHomography(size, reordered) };
}

/** Moves the ends of the side that starts at corner `index` inwards along the adjacent sides. */
export function shiftSide(
  corners: CardQuad,
  index: number,
  startShiftMm: number,
  endShiftMm: number,
): CardQuad {
  const { lengthMm, toImage } = getCardSide(corners, index);
  const ends = [
    applyHomography(toImage, { x: 0, y: startShiftMm }),
    applyHomography(toImage, { x: lengthMm, y: endShiftMm }),
  ];
  return mapQuad(corners, (corner, cornerIndex) => ends[(cornerIndex - index + 4) % 4] ?? corner);
}

/**
 * How far `corners` are from a perspective view of a card, in deviations of a real photo.
 * Infinity when they cannot be a card.
 */
export function getShapeError(corners: CardQuad, frame: FrameGeometry): number {
  const minArea = MIN_AREA_FRACTION * frame.width * frame.height;
  if (!(getSignedArea(corners) >= minArea)) return Infinity;

  // The first two columns of inverse(K) * H are the card's axes in camera space. Those of a card
  // are perpendicular and equally long. Scaling the focal length scales only their z components.
  const matrix = createRectangleHomography(CARD_SIZE_MM, corners);
  const focalLengthPx = getFocalLengthPx(frame);
  const ux = matrix[0] - (matrix[6] * frame.width) / 2;
  const uy = matrix[3] - (matrix[6] * frame.height) / 2;
  const uz = matrix[6] * focalLengthPx;
  const vx = matrix[1] - (matrix[7] * frame.width) / 2;
  const vy = matrix[4] - (matrix[7] * frame.height) / 2;
  const vz = matrix[7] * focalLengthPx;

  let minSquaredError = Infinity;
  for (let index = 0; index < LOG_FOCAL_SCALES.length; index++) {
    const focalError = LOG_FOCAL_SCALES[index] / LOG_FOCAL_DEVIATION;
    if (focalError * focalError >= minSquaredError) break;
    const squaredScale = SQUARED_FOCAL_SCALES[index];
    const uu = ux * ux + uy * uy + uz * uz * squaredScale;
    const uv = ux * vx + uy * vy + uz * vz * squaredScale;
    const vv = vx * vx + vy * vy + vz * vz * squaredScale;
    const ratioError = (uu - vv) / (uu + vv) / ANISOTROPY_DEVIATION;
    const skewError = (2 * uv) / (uu + vv) / ANISOTROPY_DEVIATION;
    const squaredError = ratioError * ratioError + skewError * skewError + focalError * focalError;
    if (squaredError < minSquaredError) minSquaredError = squaredError;
  }
  const error = Math.sqrt(minSquaredError);
  return error <= MAX_SHAPE_ERROR && isConvex(corners) ? error : Infinity;
}
