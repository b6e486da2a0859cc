import type { Point } from '../../../utils/geometry';

import { convertFromAxisCoordinates, type Axis } from '../../../utils/vector';

/*
 * A contour crosses each sector of a log-polar grid in one segment. A segment is identified by its
 * sector, the ring at which it ends, and its slope: the number of rings that it crosses.
 */

/** A segment is about 1.5 mm long on a typical target. */
export const SECTOR_COUNT = 28;
/** The sweep is centred on the tip. The gap faces the base, which has no reliable edge. */
const SWEEP_DEGREES = 270;
export const SECTOR_RADIANS = (SWEEP_DEGREES * Math.PI) / 180 / SECTOR_COUNT;

/** Fits inside the narrowest nipple, and excludes most loops around a highlight. */
export const INNER_RADIUS_MM = 3;
/** Reaches the flanks of the widest target, magnified by its height. */
export const OUTER_RADIUS_MM = 26;
/** Natural log of the ratio of adjacent radii: one patch cell at a radius of 10 mm. */
export const RING_LOG_STEP = 0.03;
export const RING_COUNT = Math.ceil(Math.log(OUTER_RADIUS_MM / INNER_RADIUS_MM) / RING_LOG_STEP);

/** In rings per sector: a segment may turn about 55 degrees from the tangent of its ring. */
export const MAX_SLOPE = 8;
export const SLOPE_COUNT = 2 * MAX_SLOPE + 1;
/** The segments of one sector, indexed by `ring * SLOPE_COUNT + slope + MAX_SLOPE`. */
export const STATE_COUNT = RING_COUNT * SLOPE_COUNT;

/** Angle in radians between a segment and the tangent of its ring, per slope index. */
export const SLOPE_ANGLES = Array.from({ length: SLOPE_COUNT }, (_, index) =>
  Math.atan(((index - MAX_SLOPE) * RING_LOG_STEP) / SECTOR_RADIANS),
);

export function getRingRadiusMm(ring: number): number {
  return INNER_RADIUS_MM * Math.exp(ring * RING_LOG_STEP);
}

/** Card coordinates of the point of `ring` at the start of `sector`. `pole` points at the tip. */
export function getGridPoint(pole: Axis, sector: number, ring: number): Point {
  const angle = (sector - SECTOR_COUNT / 2) * SECTOR_RADIANS;
  const radiusMm = getRingRadiusMm(ring);
  return convertFromAxisCoordinates(pole, {
    x: radiusMm * Math.cos(angle),
    y: radiusMm * Math.sin(angle),
  });
}
