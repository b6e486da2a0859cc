import type { Vector3 } from '../../../utils/cameraPose';
import { createCircleGrid, createCircleNormals, type Circle } from '../../../utils/circle';
import type { Outline } from '../../../utils/measureDiameter';
import { getPercentile } from '../../../utils/statistics';
import { getDirection, getPerpendicular, translatePoint } from '../../../utils/vector';
import { getCellOffset, type Patch } from './patch';

const DISC_POINT_COUNT = 64;
/** Smaller discs are print: common coins are at least 16 mm across. */
const MIN_COIN_RADIUS_MM = 7.5;
/** Keeps the disc's blurred edge out of the test for relief. */
const FACE_MARGIN_MM = 1;
/** About half the stroke width of a coin's lettering. */
const RELIEF_SCALE_MM = 0.6;
/** Strong over weak luma gradients of the face. Noise alone gives at most about 2. */
const MIN_RELIEF_RATIO = 2.3;
/** About 450 samples, so that thin lettering is not missed. */
const FACE_GRID_STEPS = 12;
/** Common coins are within 0.5 mm of this, which leaves about 0.1 mm of error in the diameter. */
const COIN_THICKNESS_MM = 1.85;

/** True when the face has the lettering or portrait of a coin, rather than the even tone of print. */
function hasRelief(patch: Patch, { center, radius }: Circle): boolean {
  const getLuma = (x: number, y: number): number => Math.exp(patch[getCellOffset(x, y)]);
  const face = { center, radius: radius - FACE_MARGIN_MM - RELIEF_SCALE_MM };
  const gradients = createCircleGrid(face, FACE_GRID_STEPS).flatMap(({ x, y }) => {
    const gradientX = getLuma(x + RELIEF_SCALE_MM, y) - getLuma(x - RELIEF_SCALE_MM, y);
    const gradientY = getLuma(x, y + RELIEF_SCALE_MM) - getLuma(x, y - RELIEF_SCALE_MM);
    // Mainly radial gradients are left out, because a printed ring has them too.
    const radial = gradientX * (x - center.x) + gradientY * (y - center.y);
    const tangential = gradientY * (x - center.x) - gradientX * (y - center.y);
    return Math.abs(radial) > Math.abs(tangential) ? [] : Math.hypot(gradientX, gradientY);
  });
  // One level is added for quantisation, the only noise on a perfectly even face.
  return getPercentile(gradients, 0.9) > MIN_RELIEF_RATIO * (getPercentile(gradients, 0.25) + 1);
}

/**
 * Returns the outline in card coordinates. A coin's face is nearer the lens than the card and so
 * appears larger; its line is scaled to the coin's footprint on the card.
 */
export function measureDisc(patch: Patch, rim: Circle, cameraMm: Vector3): Outline {
  const { center } = rim;
  const isCoin = rim.radius >= MIN_COIN_RADIUS_MM && hasRelief(patch, rim);
  const radiusMm = isCoin ? rim.radius * (1 - COIN_THICKNESS_MM / cameraMm.z) : rim.radius;
  // The side wall shows towards the lens, so the line runs across that direction.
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
