import type { Vector3 } from '../../../utils/cameraPose';
import { createCircleGrid, createCircleNormals, type Circle } from '../../../utils/circle';
import type { Outline } from '../../../utils/measureDiameter';
import { getPercentile } from '../../../utils/statistics';
import { getDirection, getPerpendicular, translatePoint } from '../../../utils/vector';
import { getCellOffset, type Patch } from './patch';

const DISC_POINT_COUNT = 64;
/** Smaller discs are print: common coins are at least 16 mm across. */
const MIN_COIN_RADIUS_MM = 7.5;
/** Keeps the stroke of a printed ring out of the test for relief. */
const FACE_MARGIN_MM = 2.6;
/** About half the stroke width of a coin's lettering. */
const RELIEF_SCALE_MM = 0.6;
const MIN_RELIEF = 2.4;
/** Common coins are within 0.5 mm of this, which leaves at most 0.1 mm of error in the diameter. */
const COIN_THICKNESS_MM = 1.85;

export function getRelief(patch: Patch, { center, radius }: Circle) {
  const getLuma = (x: number, y: number): number => Math.exp(patch[getCellOffset(x, y)]);
  const r = RELIEF_SCALE_MM;
  const responses = createCircleGrid({ center, radius: radius - FACE_MARGIN_MM - r }, 16).map(
    ({ x, y }) =>
      Math.hypot(getLuma(x + r, y) - getLuma(x - r, y), getLuma(x, y + r) - getLuma(x, y - r)),
  );
  return getPercentile(responses, 0.9) / (getPercentile(responses, 0.25) + 1);
}

/** Returns the outline in card coordinates. */
export function measureDisc(patch: Patch, rim: Circle, cameraMm: Vector3): Outline {
  const { center } = rim;
  const heightMm =
    rim.radius >= MIN_COIN_RADIUS_MM && getRelief(patch, rim) > MIN_RELIEF ? COIN_THICKNESS_MM : 0;
  const radiusMm = rim.radius * (1 - heightMm / cameraMm.z);
  const direction = getPerpendicular(getDirection(center, cameraMm));
  return {
    points: createCircleNormals(rim, DISC_POINT_COUNT).map(({ origin }) => origin),
    line: [
      translatePoint(center, direction, -radiusMm),
      translatePoint(center, direction, radiusMm),
    ],
    shape: 'flat',
  };
}
