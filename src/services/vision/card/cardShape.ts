import { recoverCameraPose } from '../../../utils/cameraPose';
import { CARD_SIZE_MM } from '../../../utils/cardCalibration';
import type { FrameGeometry } from '../../../utils/frame';
import { getSignedArea, isConvex, mapQuad, type Quad } from '../../../utils/geometry';
import { createRectangleHomography, type Homography } from '../../../utils/homography';

/** Well under the area that can be calibrated, so that the user can be told to move closer. */
export const MIN_AREA_FRACTION = 0.03;
/** Beyond this tilt the card's thickness and foreshortening hide its corners. */
const MAX_TILT_DEGREES = 65;
/** Typical ratio error and skew in radians of a card seen head-on: lens distortion and flex. */
const FRONTAL_DEVIATION = 0.015;
/** The same per squared sine of the tilt, from an unknown focal length or a cropped frame. */
const OBLIQUE_DEVIATION = 0.1;
/** In deviations. No evidence from edges or corners outweighs a larger error. */
const MAX_SHAPE_ERROR = 10;
export const RADIANS_PER_DEGREE = Math.PI / 180;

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

/**
 * How far `corners` are from a perspective view of a card, in deviations of a real photo.
 * Infinity when they cannot be a card.
 */
export function getShapeError(corners: CardQuad, frame: FrameGeometry): number {
  const minArea = MIN_AREA_FRACTION * frame.width * frame.height;
  const pose = recoverCameraPose(createRectangleHomography(CARD_SIZE_MM, corners), frame);
  const deviation =
    FRONTAL_DEVIATION + OBLIQUE_DEVIATION * Math.sin(pose.tiltDegrees * RADIANS_PER_DEGREE) ** 2;
  const error =
    Math.hypot(Math.log(pose.axisRatio), pose.skewDegrees * RADIANS_PER_DEGREE) / deviation;
  const isPlausible =
    error <= MAX_SHAPE_ERROR &&
    pose.tiltDegrees <= MAX_TILT_DEGREES &&
    getSignedArea(corners) >= minArea &&
    isConvex(corners);
  return isPlausible ? error : Infinity;
}
