import { recoverCameraPose, type Vector3 } from './cameraPose';
import type { FrameGeometry } from './frame';
import { getSignedArea, isConvex, type Point, type Quad, type Size } from './geometry';
import { createRectangleHomography, invertHomography, type Homography } from './homography';

/** ISO/IEC 7810 ID-1. */
export const CARD_SIZE_MM: Size = { width: 85.6, height: 53.98 };
export const CARD_CORNER_RADIUS_MM = 3.18;
export const MIN_CARD_AREA_FRACTION = 0.08;
const MIN_SIDE_RATIO = 1.45;
const MAX_SIDE_RATIO = 1.7;
const MAX_SKEW_DEGREES = 5;

/** Card coordinates are millimetres from one corner, with x along a long edge. */
export type CardCalibration = {
  cardToImage: Homography;
  imageToCard: Homography;
  cameraPositionMm: Vector3;
  tiltDegrees: number;
};

export type CalibrationError = 'not-convex' | 'too-small' | 'wrong-ratio';

export type CalibrationResult =
  { ok: true; calibration: CardCalibration } | { ok: false; reason: CalibrationError };

/** Validates convexity, area and side ratio, in that order, and relates the frame to the card. */
export function calibrateCard(corners: Quad, frame: FrameGeometry): CalibrationResult {
  if (!isConvex(corners)) return { ok: false, reason: 'not-convex' };

  const areaFraction = Math.abs(getSignedArea(corners)) / (frame.width * frame.height);
  if (areaFraction < MIN_CARD_AREA_FRACTION) return { ok: false, reason: 'too-small' };

  const unitSquareToImage = createRectangleHomography({ width: 1, height: 1 }, corners);
  const { axisRatio, skewDegrees } = recoverCameraPose(unitSquareToImage, frame);
  const sideRatio = Math.max(axisRatio, 1 / axisRatio);
  const isCardShaped =
    sideRatio >= MIN_SIDE_RATIO && sideRatio <= MAX_SIDE_RATIO && skewDegrees <= MAX_SKEW_DEGREES;
  if (!isCardShaped) return { ok: false, reason: 'wrong-ratio' };

  const longEdgeFirst: Quad =
    axisRatio >= 1 ? corners : [corners[1], corners[2], corners[3], corners[0]];
  const cardToImage = createRectangleHomography(CARD_SIZE_MM, longEdgeFirst);
  const { position, tiltDegrees } = recoverCameraPose(cardToImage, frame);
  return {
    ok: true,
    calibration: {
      cardToImage,
      imageToCard: invertHomography(cardToImage),
      cameraPositionMm: position,
      tiltDegrees,
    },
  };
}

/** Distance from `pointMm` to the nearest card edge; negative outside the card. */
export function getCardEdgeDistanceMm({ x, y }: Point): number {
  return Math.min(x, y, CARD_SIZE_MM.width - x, CARD_SIZE_MM.height - y);
}
