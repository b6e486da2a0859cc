import { recoverCameraPose } from '../../../utils/cameraPose';
import { CARD_SIZE_MM } from '../../../utils/cardCalibration';
import type { FrameGeometry } from '../../../utils/frame';
import { getSignedArea, isConvex, type Quad } from '../../../utils/geometry';
import { createRectangleHomography } from '../../../utils/homography';

export const MIN_AREA_FRACTION = 0.03;
const FRONTAL_DEVIATION = 0.015;
const OBLIQUE_DEVIATION = 0.1;
const MAX_TILT_DEGREES = 65;

/** `corners` run clockwise with a long edge first. */
export function getShapeCost(corners: Quad, frame: FrameGeometry): number {
  if (!isConvex(corners)) return Infinity;
  if (getSignedArea(corners) < MIN_AREA_FRACTION * frame.width * frame.height) return Infinity;
  const pose = recoverCameraPose(createRectangleHomography(CARD_SIZE_MM, corners), frame);
  if (pose.tiltDegrees > MAX_TILT_DEGREES) return Infinity;
  const error = Math.hypot(Math.log(pose.axisRatio), (pose.skewDegrees * Math.PI) / 180);
  const deviation =
    FRONTAL_DEVIATION + OBLIQUE_DEVIATION * Math.sin((pose.tiltDegrees * Math.PI) / 180) ** 3;
  return Math.log(1 + (error / deviation) ** 2 / 2) + Math.log(deviation / FRONTAL_DEVIATION);
}
