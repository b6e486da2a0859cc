import { getFocalLengthPx, type FrameGeometry } from './frame';
import type { Homography } from './homography';

export type Vector3 = { x: number; y: number; z: number };

export type CameraPose = {
  /** Length in space of the plane's unit x vector, divided by that of its unit y vector. */
  axisRatio: number;
  /** Deviation from 90 degrees of the angle in space between the plane's axes. */
  skewDegrees: number;
  /** Angle between the optical axis and the plane's normal. */
  tiltDegrees: number;
  /** The lens in plane coordinates: (x, y) is its foot on the plane and z its height. */
  position: Vector3;
};

const DEGREES_PER_RADIAN = 180 / Math.PI;

function getDotProduct(a: Vector3, b: Vector3): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

function getCrossProduct(a: Vector3, b: Vector3): Vector3 {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

/**
 * Decomposes `planeToImage` through a pinhole camera whose principal point is the frame's centre.
 * The columns of inverse(K) * H are the plane's axes and origin in camera space, up to one scale.
 */
export function recoverCameraPose(planeToImage: Homography, frame: FrameGeometry): CameraPose {
  const focalLengthPx = getFocalLengthPx(frame);
  const getColumn = (index: number): Vector3 => {
    const z = planeToImage[6 + index];
    return {
      x: (planeToImage[index] - (z * frame.width) / 2) / focalLengthPx,
      y: (planeToImage[3 + index] - (z * frame.height) / 2) / focalLengthPx,
      z,
    };
  };
  const xAxis = getColumn(0);
  const yAxis = getColumn(1);
  const origin = getColumn(2);
  const normal = getCrossProduct(xAxis, yAxis);

  const xx = getDotProduct(xAxis, xAxis);
  const xy = getDotProduct(xAxis, yAxis);
  const yy = getDotProduct(yAxis, yAxis);
  const xOrigin = getDotProduct(xAxis, origin);
  const yOrigin = getDotProduct(yAxis, origin);
  const determinant = xx * yy - xy * xy;
  const unitArea = Math.sqrt(determinant);

  return {
    axisRatio: Math.sqrt(xx / yy),
    skewDegrees: Math.atan2(Math.abs(xy), unitArea) * DEGREES_PER_RADIAN,
    tiltDegrees:
      Math.atan2(Math.hypot(normal.x, normal.y), Math.abs(normal.z)) * DEGREES_PER_RADIAN,
    // The foot minimises |x * xAxis + y * yAxis + origin|; sqrt(unitArea) is the unknown scale.
    position: {
      x: (xy * yOrigin - yy * xOrigin) / determinant,
      y: (xy * xOrigin - xx * yOrigin) / determinant,
      z: Math.abs(getDotProduct(normal, origin)) / unitArea ** 1.5,
    },
  };
}
